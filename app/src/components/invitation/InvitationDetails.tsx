import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useInvitationPreview } from '@/hooks/team/useInvitation';
import { getErrorMessage, isTransientError } from '@/services/api/errors';

import { InvitationAcceptance } from './InvitationAcceptance';

interface InvitationDetailsProps {
  token: string;
  onChangeCode: () => void;
}

export function InvitationDetails({ token, onChangeCode }: InvitationDetailsProps) {
  const { t } = useTranslation(['invitation', 'team', 'common']);
  const previewQuery = useInvitationPreview(token);

  if (previewQuery.isLoadingError && !isTransientError(previewQuery.error)) {
    return (
      <EmptyState
        icon="link-off"
        tone="warning"
        title={t('unavailable')}
        message={getErrorMessage(previewQuery.error)}
        action={{ label: t('enterAnotherCode'), onPress: onChangeCode }}
      />
    );
  }

  return (
    <QueryState query={previewQuery} skeleton={<ListSkeleton rowCount={2} />} isInline>
      {(invitation) => (
        <>
          <YStack gap="$xs">
            <Text role="heading" variant="display">
              {t('join', { team: invitation.teamName })}
            </Text>
            <Text color="$textSecondary">
              {t('invitedBy', { inviter: invitation.inviterName, email: invitation.email })}
            </Text>
          </YStack>
          <ListGroup>
            <ListRow
              icon="badge"
              title={t(`common:roles.${invitation.role}`)}
              subtitle={t(`team:roleDescriptions.${invitation.role}`)}
            />
          </ListGroup>
          <InvitationAcceptance token={token} invitation={invitation} />
        </>
      )}
    </QueryState>
  );
}
