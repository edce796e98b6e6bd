import { useMutation } from '@tanstack/react-query';

import { syncProfile, updateProfile } from '@/services/account';
import { deleteAccount } from '@/services/session';

export function useUpdateProfile() {
  return useMutation({ mutationFn: updateProfile });
}

export function useSyncProfile() {
  return useMutation({ mutationFn: syncProfile });
}

export function useDeleteAccount() {
  return useMutation({ mutationFn: deleteAccount });
}
