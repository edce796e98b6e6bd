import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormError } from '@/components/form/FormError';
import { PasswordField } from '@/components/form/PasswordField';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { Button } from '@/components/ui/Button';

import { invitationSignInSchema } from './invitation.schema';

interface InvitationSignInFormProps {
  onSubmit: (values: { password: string }) => Promise<void>;
  onForgotPassword: () => void;
}

export function InvitationSignInForm({ onSubmit, onForgotPassword }: InvitationSignInFormProps) {
  const { t } = useTranslation('invitation');
  const form = useForm({
    resolver: zodResolver(invitationSignInSchema),
    defaultValues: { password: '' },
  });
  const { submitForm, isSubmitting } = useFormSubmit({ form, onSubmit });

  return (
    <>
      <PasswordField
        control={form.control}
        name="password"
        label={t('password')}
        hint={t('passwordHint')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button label={t('signIn')} isLoading={isSubmitting} onPress={submitForm} />
      <Button label={t('forgotPassword')} variant="text" onPress={onForgotPassword} />
    </>
  );
}
