import { useTranslation } from 'react-i18next';

import { AttentionList } from '@/components/manage/AttentionList';
import { ManageLinks } from '@/components/manage/ManageLinks';
import { SetupChecklist } from '@/components/manage/SetupChecklist';
import { StayMovements } from '@/components/manage/StayMovements';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { TabHeader } from '@/components/ui/TabHeader';
import { useMembership } from '@/hooks/account/useWorkspace';
import { useOverview } from '@/hooks/manage/useOverview';
import { useOpenQueue } from '@/hooks/queue/useQueue';

export function ManageScreen() {
  const { t } = useTranslation();
  const { propertyId, propertyName } = useMembership();
  const overviewQuery = useOverview(propertyId);
  const requestsQuery = useOpenQueue(propertyId);

  return (
    <Screen header={<TabHeader title={t('tabs.manage')} subtitle={propertyName} />}>
      <ScrollBody onRefresh={() => Promise.all([overviewQuery.refetch(), requestsQuery.refetch()])}>
        <QueryState query={overviewQuery} skeleton={<ListSkeleton rowCount={3} />} isInline>
          {({ setup, arrivals, departures, openFollowUpCount }) => (
            <>
              <SetupChecklist setup={setup} />
              {setup.hasStay && <StayMovements arrivals={arrivals} departures={departures} />}
              <QueryState query={requestsQuery} skeleton={<ListSkeleton rowCount={1} />} isInline>
                {(requests) => (
                  <AttentionList openRequests={requests} followUpCount={openFollowUpCount} />
                )}
              </QueryState>
            </>
          )}
        </QueryState>
        <ManageLinks />
      </ScrollBody>
    </Screen>
  );
}
