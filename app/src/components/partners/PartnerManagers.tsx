import { useTranslation } from 'react-i18next';

import { InviteButton } from '@/components/team/InviteButton';
import { TeamList } from '@/components/team/TeamList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { usePartnerManagers } from '@/hooks/team/useTeam';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { TeamScope } from '@/services/queries/teams';

export function PartnerManagers({ propertyId }: { propertyId: string }) {
  const { t } = useTranslation('partners');
  const navigation = useAppNavigation();
  const teamQuery = usePartnerManagers(propertyId);
  const scope: TeamScope = { propertyId, roles: ['manager'] };

  return (
    <QueryState query={teamQuery} skeleton={<ListSkeleton rowCount={1} />} isInline>
      {(team) =>
        team.members.length + team.invitations.length === 0 ? (
          <Card paddingTop="$xs" gap="$xs">
            <ListRow
              icon="person-add"
              title={t('detail.firstManagerTitle')}
              subtitle={t('detail.firstManagerMessage')}
            />
            <Button
              label={t('detail.inviteManager')}
              onPress={() => navigation.navigate('InviteMember', { scope })}
            />
          </Card>
        ) : (
          <>
            <SectionHeader title={t('detail.managers')} trailing={<InviteButton scope={scope} />} />
            <TeamList team={team} scope={scope} />
          </>
        )
      }
    </QueryState>
  );
}
