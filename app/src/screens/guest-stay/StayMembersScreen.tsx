import { useTranslation } from 'react-i18next';

import { CurrentStayGate } from '@/components/stays/CurrentStayGate';
import { StayInvitationCard } from '@/components/stays/StayInvitationCard';
import { StayInvitationSkeleton } from '@/components/stays/StayInvitationSkeleton';
import { StayMemberRow } from '@/components/stays/StayMemberRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackHeader } from '@/components/ui/StackHeader';
import { useUserId } from '@/hooks/account/useProfile';

export function StayMembersScreen() {
  const { t } = useTranslation('stay');
  const userId = useUserId();
  return (
    <CurrentStayGate title={t('members.title')} skeleton={<StayInvitationSkeleton />}>
      {(stay) => {
        const isFirstGuest = stay.members.some(
          (member) => member.isFirstGuest && member.userId === userId,
        );
        return (
          <Screen header={<StackHeader title={t('members.title')} subtitle={stay.property.name} />}>
            <ScrollBody>
              {stay.status !== 'ended' && (
                <StayInvitationCard
                  stay={stay}
                  explanation={t('members.explanation')}
                  invitation={t('members.invitation', {
                    property: stay.property.name,
                    code: stay.code,
                    url: stay.joinUrl,
                  })}
                />
              )}
              <SectionHeader title={t('members.section')} />
              <ListGroup>
                {stay.members.map((member) => (
                  <StayMemberRow
                    key={member.userId}
                    stayId={stay.id}
                    member={member}
                    isRemovable={isFirstGuest && !member.isFirstGuest}
                  />
                ))}
              </ListGroup>
            </ScrollBody>
          </Screen>
        );
      }}
    </CurrentStayGate>
  );
}
