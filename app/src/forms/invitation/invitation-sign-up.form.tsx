import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NameField, NewPasswordField } from '@/components/auth/AccountFields';
import { FormError } from '@/components/form/FormError';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { Button } from '@/components/ui/Button';

import { invitationSignUpSchema } from './invitation.schema';

interface InvitationSignUpFormProps {
  onSubmit: (values: { name: string; password: string }) => Promise<void>;
}

export function InvitationSignUpForm({ onSubmit }: InvitationSignUpFormProps) {
  const { t } = useTranslation('invitation');
  const form = useForm({
    resolver: zodResolver(invitationSignUpSchema),
    defaultValues: { name: '', password: '' },
  });
  const { submitForm, isSubmitting } = useFormSubmit({ form, onSubmit });

  return (
    <>
      <NameField
        control={form.control}
        name="name"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={submitForm} />
      <FormError control={form.control} />
      <Button label={t('createAccount')} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
