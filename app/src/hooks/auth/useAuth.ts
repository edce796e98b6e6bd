import { useMutation, useQuery } from '@tanstack/react-query';

import { api, getData } from '@/services/api/client';
import type { Schema } from '@/services/api/types';
import { startSession } from '@/services/session';

export function useIsPhoneSignInAvailable(): boolean {
  const { data } = useQuery({
    queryKey: ['signInOptions'],
    queryFn: () => getData(api.GET('/api/v1/auth/options')),
    meta: { isPublic: true },
  });
  return data?.phoneSignIn ?? false;
}

export function useSignIn() {
  return useMutation({
    mutationFn: (body: Schema<'SignInInput'>) =>
      getData(api.POST('/api/v1/auth/sign-in', { body })).then(startSession),
  });
}

export function useSignUp() {
  return useMutation({
    mutationFn: (body: Schema<'SignUpInput'>) =>
      getData(api.POST('/api/v1/auth/sign-up', { body })).then(startSession),
  });
}

export function useSendPhoneCode() {
  return useMutation({
    mutationFn: (body: Schema<'PhoneCodeInput'>) => api.POST('/api/v1/auth/phone-codes', { body }),
  });
}

export function usePhoneSignIn() {
  return useMutation({
    mutationFn: (body: Schema<'PhoneSignInInput'>) =>
      getData(api.POST('/api/v1/auth/phone-sign-in', { body })).then(startSession),
  });
}

export function useSendPasswordResetCode() {
  return useMutation({
    mutationFn: (body: Schema<'PasswordResetCodeInput'>) =>
      api.POST('/api/v1/auth/password-reset-codes', { body }),
  });
}

export function useResetPassword() {
  return useMutation({
    mutationFn: (body: Schema<'PasswordResetInput'>) =>
      getData(api.POST('/api/v1/auth/password-reset', { body })).then(startSession),
  });
}
