import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useUserId } from '@/hooks/account/useProfile';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Team, TeamMember, TeamScope } from '@/services/queries/teams';

import { InvitationRow } from './InvitationRow';
import { MemberSheet } from './MemberSheet';

export function TeamList({ team, scope }: { team: Team; scope: TeamScope }) {
  const { t } = useTranslation(['team', 'common']);
  const navigation = useAppNavigation();
  const userId = useUserId();
  const [selectedMember, setSelectedMember] = useState<TeamMember | null>(null);
  const activeMembers = team.members.filter((member) => member.active);
  const deactivatedMembers = team.members.filter(
    ({ active, email }) =>
      !active && !team.invitations.some((invitation) => invitation.email === email),
  );

  return (
    <>
      {activeMembers.length > 0 && (
        <ListGroup>
          {activeMembers.map((member) => (
            <ListRow
              key={member.userId}
              title={member.userId === userId ? t('you', { name: member.name }) : member.name}
              leading={<Avatar name={member.name} />}
              trailing={
                scope.roles.length > 1 && (
                  <Badge
                    label={t(`common:roles.${member.role}`)}
                    tone={member.role === 'manager' ? 'accent' : 'neutral'}
                  />
                )
              }
              onPress={() => setSelectedMember(member)}
            >
              <Text variant="label" color="$textSecondary" numberOfLines={1}>
                {member.email}
              </Text>
            </ListRow>
          ))}
        </ListGroup>
      )}
      {team.invitations.length > 0 && (
        <>
          <SectionHeader title={t('pending')} size="small" />
          <ListGroup>
            {team.invitations.map((invitation) => (
              <InvitationRow key={invitation.id} invitation={invitation} />
            ))}
          </ListGroup>
        </>
      )}
      {deactivatedMembers.length > 0 && (
        <>
          <SectionHeader title={t('deactivated')} size="small" />
          <ListGroup>
            {deactivatedMembers.map(({ userId: memberId, name, email }) => (
              <ListRow
                key={memberId}
                title={name}
                leading={<Avatar name={name} tone="neutral" />}
                action={
                  <Button
                    label={t('inviteAgain')}
                    aria-label={`${t('inviteAgain')}: ${name}`}
                    variant="tonal"
                    size="small"
                    onPress={() => navigation.navigate('InviteMember', { scope, email })}
                  />
                }
              />
            ))}
          </ListGroup>
        </>
      )}
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          scope={scope}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
}
