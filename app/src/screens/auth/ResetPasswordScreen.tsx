import { ResetPasswordForm } from '@/forms/reset-password/reset-password.form';
import type { ResetPasswordValues } from '@/forms/reset-password/reset-password.schema';
import { useResetPassword, useSendPasswordResetCode } from '@/hooks/auth/useAuth';
import type { ScreenProps } from '@/navigation/types';
import { setIntent } from '@/stores/intent.store';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { email, returnUrl } = route.params;
  const resetPassword = useResetPassword();
  const sendCode = useSendPasswordResetCode();

  async function savePassword(values: ResetPasswordValues) {
    await resetPassword.mutateAsync({ email, ...values });
    if (returnUrl) setIntent({ type: 'link', url: returnUrl });
  }

  return (
    <ResetPasswordForm
      email={email}
      onSubmit={savePassword}
      onResend={() => sendCode.mutateAsync({ email })}
    />
  );
}
