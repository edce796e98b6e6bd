import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import type { Profile } from '@/stores/session.store';
import { formatPhoneNumber } from '@/utils/phone-numbers';

export function ProfileCard({ profile, onPress }: { profile: Profile; onPress: () => void }) {
  const { t } = useTranslation('account');
  return (
    <Card aria-label={`${profile.name}, ${t('profile.title')}`} onPress={onPress}>
      <XStack gap="$md" alignItems="center">
        <Avatar name={profile.name} size="xxl" />
        <YStack flex={1} gap="$xxs">
          <Text variant="section" numberOfLines={2}>
            {profile.name}
          </Text>
          <Text variant="label" color="$textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {profile.email ?? formatPhoneNumber(profile.phone ?? '')}
          </Text>
        </YStack>
        <IconDisc icon="edit" size="md" />
      </XStack>
    </Card>
  );
}
