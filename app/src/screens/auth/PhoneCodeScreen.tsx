import { PhoneCodeForm } from '@/forms/phone-code/phone-code.form';
import { usePhoneSignIn, useSendPhoneCode } from '@/hooks/auth/useAuth';
import type { ScreenProps } from '@/navigation/types';

export function PhoneCodeScreen({ route }: ScreenProps<'PhoneCode'>) {
  const { phone } = route.params;
  const signIn = usePhoneSignIn();
  const sendCode = useSendPhoneCode();

  return (
    <PhoneCodeForm
      phone={phone}
      onSubmit={(values) => signIn.mutateAsync({ phone, ...values })}
      onResend={() => sendCode.mutateAsync({ phone })}
    />
  );
}
