import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/auth/AccountFields';
import { AuthIntroduction } from '@/components/auth/AuthIntroduction';
import { FormScreen } from '@/components/form/FormScreen';

import { forgotPasswordSchema, type ForgotPasswordValues } from './forgot-password.schema';

interface ForgotPasswordFormProps {
  email: string;
  onSubmit: (values: ForgotPasswordValues) => Promise<unknown>;
}

export function ForgotPasswordForm({ email, onSubmit }: ForgotPasswordFormProps) {
  const { t } = useTranslation('auth');
  const form = useForm({ resolver: zodResolver(forgotPasswordSchema), defaultValues: { email } });

  return (
    <FormScreen
      form={form}
      title={t('reset.title')}
      submitLabel={t('code.send')}
      onSubmit={onSubmit}
    >
      <AuthIntroduction
        icon="lock-reset"
        heading={t('reset.heading')}
        message={t('reset.introduction')}
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="done"
        autoFocus={email === ''}
      />
    </FormScreen>
  );
}
