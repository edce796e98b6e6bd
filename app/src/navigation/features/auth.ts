import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { PhoneCodeScreen } from '@/screens/auth/PhoneCodeScreen';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';

import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    SignIn: undefined;
    SignUp: undefined;
    PhoneCode: { phone: string };
    /** `returnUrl` is the link to open once the reset has signed the user in. */
    ForgotPassword: { email: string; returnUrl?: string };
    ResetPassword: { email: string; returnUrl?: string };
  }
}

export const authRoutes: FeatureRoutes = {
  signedOutScreens: {
    SignIn: SignInScreen,
    SignUp: SignUpScreen,
    PhoneCode: PhoneCodeScreen,
    ForgotPassword: ForgotPasswordScreen,
    ResetPassword: ResetPasswordScreen,
  },
};
