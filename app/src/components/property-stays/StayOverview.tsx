import { useTranslation } from 'react-i18next';

import { StayInvitationCard } from '@/components/stays/StayInvitationCard';
import { StayMemberRow } from '@/components/stays/StayMemberRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useMembership } from '@/hooks/account/useWorkspace';
import { useStatement } from '@/hooks/stays/useGuestStays';
import type { Stay } from '@/hooks/stays/usePropertyStays';
import { useNow } from '@/hooks/useNow';
import { LANGUAGES } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatRupiah } from '@/utils/money';
import { getStayStatus } from '@/utils/stays';

import { StaySummaryCard } from './StaySummaryCard';

/** What every staff member sees of a stay. */
export function StayOverview({ stay }: { stay: Stay }) {
  const { t } = useTranslation(['propertyStays', 'stay']);
  const navigation = useAppNavigation();
  const { propertyName, role } = useMembership();
  const status = getStayStatus(stay, useNow());
  const statement = useStatement(stay.id).data;
  const { id: stayId, room, code, joinUrl: url, members } = stay;
  // The guest's language is unknown until they join, so the invitation holds both.
  const invitation = LANGUAGES.map((lng) =>
    t('detail.invitation', { lng, property: propertyName, room, code, url }),
  ).join('\n\n');

  return (
    <>
      <StaySummaryCard stay={stay} />
      {status !== 'ended' && (
        <StayInvitationCard
          stay={stay}
          explanation={t('detail.codeExplanation')}
          invitation={invitation}
        />
      )}
      <ListGroup>
        <ListRow
          icon="receipt-long"
          title={t('stay:statement.title')}
          subtitle={
            statement?.openRequestCount
              ? t('detail.openRequests', { count: statement.openRequestCount })
              : null
          }
          value={statement && formatRupiah(statement.totalIdr)}
          onPress={() => navigation.navigate('StayStatement', { stayId })}
        />
        {status === 'active' && (
          <ListRow
            icon="add-task"
            title={t('detail.logRequest')}
            subtitle={t('detail.logRequestHint')}
            onPress={() => navigation.navigate('ManualRequest', { stayId })}
          />
        )}
        {status !== 'ended' && members.length > 0 && (
          <ListRow
            icon="chat-bubble"
            title={t('detail.chat')}
            onPress={() => navigation.navigate('ChatThread', { threadId: stayId })}
          />
        )}
      </ListGroup>
      {(members.length > 0 || status !== 'ended') && (
        <>
          <SectionHeader title={t('detail.members')} />
          <ListGroup>
            {members.map((member) => (
              <StayMemberRow
                key={member.userId}
                stayId={stayId}
                member={member}
                isRemovable={role === 'manager'}
              />
            ))}
            {members.length === 0 && (
              <ListRow
                icon="smartphone"
                title={t('detail.noMembers')}
                subtitle={t('detail.noMembersHint')}
              />
            )}
          </ListGroup>
        </>
      )}
    </>
  );
}
