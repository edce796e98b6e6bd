import { ListGroupSkeleton } from '@/components/ui/Skeleton';
import { TeamList } from '@/components/team/TeamList';
import { QueryState } from '@/components/ui/QueryState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAgentTeam } from '@/hooks/team/useTeam';
import type { TeamScope } from '@/services/queries/teams';

export const AGENT_SCOPE: TeamScope = { propertyId: null, roles: ['agent'] };

export function AgentList() {
  const teamQuery = useAgentTeam();
  return (
    <QueryState query={teamQuery} skeleton={<ListGroupSkeleton />}>
      {(team) => (
        <ScrollBody onRefresh={teamQuery.refetch}>
          <TeamList team={team} scope={AGENT_SCOPE} />
        </ScrollBody>
      )}
    </QueryState>
  );
}
