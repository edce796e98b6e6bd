import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QrCode } from '@/components/ui/QrCode';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/hooks/useDevice';
import type { GuestStay } from '@/services/queries/stays';

interface StayInvitationCardProps {
  stay: Pick<GuestStay, 'code' | 'joinUrl'>;
  explanation: string;
  /** The text to share. */
  invitation: string;
}

export function StayInvitationCard({ stay, explanation, invitation }: StayInvitationCardProps) {
  const { t } = useTranslation('stay');
  const { links } = useDevice();
  return (
    <Card>
      <QrCode value={stay.joinUrl} label={t('members.qrLabel')} />
      <Text variant="score" textAlign="center" selectable>
        {stay.code}
      </Text>
      <Text variant="bodySmall" color="$textSecondary" textAlign="center">
        {explanation}
      </Text>
      <Button
        label={t('members.share')}
        icon="share"
        onPress={() => void links.shareText(invitation)}
      />
    </Card>
  );
}
