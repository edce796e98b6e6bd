import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NameField, PhoneField } from '@/components/auth/AccountFields';
import { FormScreen } from '@/components/form/FormScreen';
import type { Profile } from '@/stores/session.store';
import { formatPhoneNumber } from '@/utils/phone-numbers';

import { profileSchema, type ProfileValues } from './profile.schema';

interface ProfileFormProps {
  profile: Profile;
  onSubmit: (values: ProfileValues) => Promise<unknown>;
}

export function ProfileForm({ profile, onSubmit }: ProfileFormProps) {
  const { t } = useTranslation(['account', 'common']);
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { name: profile.name, phone: profile.phone ?? '' },
  });
  // Only staff get alerts by SMS. Without an e-mail address, the number is the account's identity.
  const hasContactPhone = profile.role !== 'guest' && profile.email !== null;

  return (
    <FormScreen
      form={form}
      title={t('profile.title')}
      subtitle={profile.email ?? formatPhoneNumber(profile.phone ?? '')}
      submitLabel={t('common:actions.save')}
      onSubmit={onSubmit}
    >
      <NameField control={form.control} name="name" returnKeyType="done" />
      {hasContactPhone && (
        <PhoneField
          control={form.control}
          name="phone"
          label={t('profile.phone')}
          hint={t('profile.phoneHint')}
          isOptional
        />
      )}
    </FormScreen>
  );
}
