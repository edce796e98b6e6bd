import { XStack, YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsNarrowLayout } from '@/components/ui/useIsNarrowLayout';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QrCode } from '@/components/ui/QrCode';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/hooks/useDevice';
import type { Schema } from '@/services/api/types';
import { formatDateTime } from '@/utils/dates';

export function SentInvitation({ invitation }: { invitation: Schema<'SentInvitationReply'> }) {
  const { t } = useTranslation(['team', 'common']);
  const { links } = useDevice();
  const isNarrow = useIsNarrowLayout();
  const [isCopied, setIsCopied] = useState(false);

  async function copyCode() {
    await links.copyText(invitation.token);
    setIsCopied(true);
  }

  return (
    <>
      <Text color="$textSecondary">{t('invitation.sentTo', { email: invitation.email })}</Text>
      <Card>
        <QrCode value={invitation.url} label={t('invitation.qrLabel')} />
        <YStack gap="$xs">
          <Text variant={isNarrow ? 'section' : 'title'} textAlign="center">
            {invitation.token}
          </Text>
          <Text variant="caption" color="$textSecondary" textAlign="center">
            {t('invitation.validUntil', { date: formatDateTime(invitation.expiresAt) })}
          </Text>
        </YStack>
        <XStack gap="$sm">
          <Button
            label={isCopied ? t('common:copied') : t('invitation.copyCode')}
            icon={isCopied ? 'check' : 'content-copy'}
            variant="tonal"
            size="medium"
            flex={1}
            onPress={() => void copyCode()}
          />
          <Button
            label={t('invitation.shareLink')}
            icon="share"
            variant="tonal"
            size="medium"
            flex={1}
            onPress={() => void links.shareText(invitation.url)}
          />
        </XStack>
      </Card>
    </>
  );
}
