import { useReturnAfterSave } from '@/components/form/useReturnAfterSave';
import { ProfileForm } from '@/forms/profile/profile.form';
import type { ProfileValues } from '@/forms/profile/profile.schema';
import { useUpdateProfile } from '@/hooks/account/useAccountMutations';
import { useProfile } from '@/hooks/account/useProfile';

export function EditProfileScreen() {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const returnAfterSave = useReturnAfterSave();

  async function saveProfile({ name, phone }: ProfileValues) {
    const isPhoneChanged = phone !== (profile.phone ?? '');
    await updateProfile.mutateAsync(isPhoneChanged ? { name, phone: phone || null } : { name });
    returnAfterSave();
  }

  return <ProfileForm profile={profile} onSubmit={saveProfile} />;
}
