import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NewPasswordField, OneTimeCodeField } from '@/components/auth/AccountFields';
import { AuthIntroduction } from '@/components/auth/AuthIntroduction';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { FormScreen } from '@/components/form/FormScreen';

import { resetPasswordSchema, type ResetPasswordValues } from './reset-password.schema';

interface ResetPasswordFormProps {
  email: string;
  onSubmit: (values: ResetPasswordValues) => Promise<unknown>;
  onResend: () => Promise<unknown>;
}

export function ResetPasswordForm({ email, onSubmit, onResend }: ResetPasswordFormProps) {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { code: '', password: '' },
  });

  return (
    <FormScreen
      form={form}
      title={t('reset.title')}
      submitLabel={t('reset.submit')}
      onSubmit={onSubmit}
    >
      <AuthIntroduction
        icon="mark-email-unread"
        heading={t('reset.codeHeading')}
        message={t('reset.codeIntroduction', { email })}
      />
      <OneTimeCodeField control={form.control} name="code" />
      <NewPasswordField control={form.control} name="password" label={t('fields.newPassword')} />
      <ResendCodeButton onResend={onResend} />
    </FormScreen>
  );
}
