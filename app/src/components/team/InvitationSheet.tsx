import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useResendInvitation, useRevokeInvitation } from '@/hooks/team/useTeam';
import type { Schema } from '@/services/api/types';

import { SentInvitation } from './SentInvitation';

interface InvitationSheetProps {
  invitation: Schema<'InvitationReply'>;
  onClose: () => void;
}

export function InvitationSheet({ invitation, onClose }: InvitationSheetProps) {
  const { t } = useTranslation('team');
  const resending = useResendInvitation(invitation.id);
  const revocation = useRevokeInvitation(invitation.id);

  if (resending.data) {
    return (
      <Sheet isOpen onClose={onClose} title={t('invitation.sent')}>
        <SentInvitation invitation={resending.data} />
      </Sheet>
    );
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('pending')}
      subtitle={invitation.email}
      footer={
        <>
          <ErrorBanner error={resending.error ?? revocation.error} />
          <Button
            label={t('invitation.resend')}
            icon="send"
            isLoading={resending.isPending}
            onPress={() => resending.mutate()}
          />
          <Button
            label={t('invitation.revoke')}
            variant="dangerSurface"
            isLoading={revocation.isPending}
            onPress={() => revocation.mutate(undefined, { onSuccess: onClose })}
          />
        </>
      }
    >
      <Text color="$textSecondary">{t('invitation.resendHint')}</Text>
    </Sheet>
  );
}
