import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField, NameField, NewPasswordField } from '@/components/auth/AccountFields';
import { AuthIntroduction } from '@/components/auth/AuthIntroduction';
import { FormScreen } from '@/components/form/FormScreen';

import { signUpSchema, type SignUpValues } from './sign-up.schema';

export function SignUpForm({ onSubmit }: { onSubmit: (values: SignUpValues) => Promise<unknown> }) {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { name: '', email: '', password: '' },
  });

  return (
    <FormScreen
      form={form}
      title={t('signUp.title')}
      submitLabel={t('signUp.submit')}
      onSubmit={onSubmit}
    >
      <AuthIntroduction
        icon="waving-hand"
        heading={t('signUp.heading')}
        message={t('signUp.introduction')}
      />
      <NameField
        control={form.control}
        name="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" />
    </FormScreen>
  );
}
