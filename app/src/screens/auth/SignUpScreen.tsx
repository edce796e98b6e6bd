import { SignUpForm } from '@/forms/sign-up/sign-up.form';
import { useSignUp } from '@/hooks/auth/useAuth';

export function SignUpScreen() {
  return <SignUpForm onSubmit={useSignUp().mutateAsync} />;
}
