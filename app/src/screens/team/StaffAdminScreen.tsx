import { useTranslation } from 'react-i18next';

import { ListGroupSkeleton } from '@/components/ui/Skeleton';
import { InviteButton } from '@/components/team/InviteButton';
import { TeamList } from '@/components/team/TeamList';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMembership } from '@/hooks/account/useWorkspace';
import { usePropertyTeam } from '@/hooks/team/useTeam';
import type { TeamScope } from '@/services/queries/teams';

export function StaffAdminScreen() {
  const { t } = useTranslation('team');
  const { propertyId, propertyName } = useMembership();
  const teamQuery = usePropertyTeam(propertyId);
  const scope: TeamScope = { propertyId, roles: ['staff', 'manager'] };

  return (
    <Screen
      header={
        <StackHeader
          title={t('title')}
          subtitle={propertyName}
          trailing={<InviteButton scope={scope} />}
        />
      }
    >
      <QueryState query={teamQuery} skeleton={<ListGroupSkeleton rowCount={4} />}>
        {(team) => (
          <ScrollBody onRefresh={teamQuery.refetch}>
            <TeamList team={team} scope={scope} />
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
