import { XStack, YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/account/useProfile';
import { useMembership } from '@/hooks/account/useWorkspace';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { selectWorkspace } from '@/stores/workspace.store';

export function QueueHeader() {
  const { t } = useTranslation(['queue', 'common']);
  const navigation = useAppNavigation();
  const { memberships } = useProfile();
  const { propertyId, propertyName } = useMembership();
  const isOnline = useIsOnline();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  const total = memberships.length;
  const canSwitch = total > 1;
  const position = memberships.findIndex((membership) => membership.propertyId === propertyId) + 1;
  const status = t(isOnline ? 'live' : 'offline');

  const title = (
    <YStack minHeight="$touchTarget" justifyContent="center">
      <XStack gap="$xs" alignItems="center">
        <Text role="heading" variant="title" numberOfLines={2}>
          {propertyName}
        </Text>
        {canSwitch && <IconDisc icon="expand-more" size="xs" />}
      </XStack>
      <XStack gap="$inline" alignItems="center">
        <YStack
          width="$dot"
          height="$dot"
          borderRadius="$pill"
          backgroundColor={isOnline ? '$success' : '$warningGraphic'}
        />
        <Text variant="caption" color="$textSecondary" numberOfLines={1}>
          {canSwitch ? t('propertyPosition', { status, position, total }) : status}
        </Text>
      </XStack>
    </YStack>
  );

  return (
    <XStack minHeight="$header" paddingHorizontal="$lg" gap="$sm" alignItems="center">
      <YStack flex={1}>
        {canSwitch ? (
          <PressableScale
            scale="card"
            aria-label={`${t('switchProperty')}: ${propertyName}`}
            onPress={() => setIsSwitcherOpen(true)}
          >
            {title}
          </PressableScale>
        ) : (
          title
        )}
      </YStack>
      <Button
        label={t('logRequest')}
        icon="add"
        variant="surface"
        size="medium"
        onPress={() => navigation.navigate('ManualRequest')}
      />
      <OptionSheet
        isOpen={isSwitcherOpen}
        onClose={() => setIsSwitcherOpen(false)}
        title={t('switchProperty')}
        options={memberships.map((membership) => ({
          value: membership.propertyId,
          label: membership.propertyName,
          description: t(`common:roles.${membership.role}`),
          icon: 'holiday-village',
        }))}
        value={propertyId}
        onSelect={(selectedId) => selectWorkspace({ type: 'property', propertyId: selectedId })}
      />
    </XStack>
  );
}
