import { ForgotPasswordForm } from '@/forms/forgot-password/forgot-password.form';
import type { ForgotPasswordValues } from '@/forms/forgot-password/forgot-password.schema';
import { useSendPasswordResetCode } from '@/hooks/auth/useAuth';
import type { ScreenProps } from '@/navigation/types';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const sendCode = useSendPasswordResetCode();

  async function requestCode(values: ForgotPasswordValues) {
    await sendCode.mutateAsync(values);
    navigation.navigate('ResetPassword', { ...values, returnUrl: route.params.returnUrl });
  }

  return <ForgotPasswordForm email={route.params.email} onSubmit={requestCode} />;
}
