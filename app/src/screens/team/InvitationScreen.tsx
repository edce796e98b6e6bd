import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationDetails } from '@/components/invitation/InvitationDetails';
import { BackButton } from '@/components/ui/BackButton';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { Text } from '@/components/ui/Text';
import { InvitationCodeForm } from '@/forms/invitation/invitation-code.form';
import type { ScreenProps } from '@/navigation/types';

export function InvitationScreen({ route, navigation }: ScreenProps<'Invitation'>) {
  const { t } = useTranslation('invitation');
  const token = route.params?.token;
  const [typedCode, setTypedCode] = useState('');

  function openInvitation(code: string) {
    setTypedCode(code);
    navigation.setParams({ token: code });
  }

  return (
    <HeroScreen artwork="scene-split-gate" height="home" variant="sheet" leading={<BackButton />}>
      {token ? (
        <InvitationDetails
          key={token}
          token={token}
          onChangeCode={() => navigation.setParams({ token: undefined })}
        />
      ) : (
        <>
          <YStack gap="$xs">
            <Text role="heading" variant="display">
              {t('title')}
            </Text>
            <Text color="$textSecondary">{t('intro')}</Text>
          </YStack>
          <InvitationCodeForm initialCode={typedCode} onSubmit={openInvitation} />
        </>
      )}
    </HeroScreen>
  );
}
