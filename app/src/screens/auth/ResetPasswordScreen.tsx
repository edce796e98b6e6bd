import { ResetPasswordForm } from '@/forms/reset-password/reset-password.form';
import { useResetPassword, useSendPasswordResetCode } from '@/hooks/auth/useAuth';
import type { ScreenProps } from '@/navigation/types';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const resetPassword = useResetPassword();
  const sendCode = useSendPasswordResetCode();

  return (
    <ResetPasswordForm
      email={email}
      onSubmit={(values) => resetPassword.mutateAsync({ email, ...values })}
      onResend={() => sendCode.mutateAsync({ email })}
    />
  );
}
