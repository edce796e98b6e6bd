import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { ProfileForm } from '@/forms/profile/profile.form';
import type { ProfileValues } from '@/forms/profile/profile.schema';
import { useUpdateProfile } from '@/hooks/account/useAccountMutations';
import { useProfile } from '@/hooks/account/useProfile';
import type { ScreenProps } from '@/navigation/types';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();

  async function saveProfile({ name, phone }: ProfileValues) {
    const isPhoneChanged = phone !== (profile.phone ?? '');
    await updateProfile.mutateAsync(isPhoneChanged ? { name, phone: phone || null } : { name });
    showToast({ message: t('saved') });
    navigation.goBack();
  }

  return <ProfileForm profile={profile} onSubmit={saveProfile} />;
}
