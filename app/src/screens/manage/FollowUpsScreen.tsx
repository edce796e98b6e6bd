import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailSkeleton } from '@/components/ui/Skeleton';
import { FollowUpCard } from '@/components/manage/FollowUpCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListBody } from '@/components/ui/ListBody';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMembership } from '@/hooks/account/useWorkspace';
import { useFollowUps, type FollowUp } from '@/hooks/manage/useFollowUps';

const STATUSES: FollowUp['status'][] = ['open', 'closed'];

export function FollowUpsScreen() {
  const { t } = useTranslation('manage');
  const { propertyId, propertyName } = useMembership();
  const [status, setStatus] = useState<FollowUp['status']>('open');
  const followUpsQuery = useFollowUps(propertyId, status);

  return (
    <Screen
      header={<StackHeader title={t('followUps.title')} subtitle={propertyName} />}
      toolbar={
        <SegmentedControl
          options={STATUSES.map((value) => ({ value, label: t(`followUps.statuses.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <QueryState query={followUpsQuery} skeleton={<DetailSkeleton />}>
        {(followUps) => (
          <ListBody
            data={followUps}
            keyExtractor={(followUp) => followUp.ratingId}
            renderItem={({ item }) => <FollowUpCard followUp={item} />}
            ListEmptyComponent={
              <EmptyState
                icon="reviews"
                artwork="scene-villa"
                title={t(`followUps.empty.${status}.title`)}
                message={t(`followUps.empty.${status}.message`)}
              />
            }
            onRefresh={followUpsQuery.refetch}
            pagination={followUpsQuery}
          />
        )}
      </QueryState>
    </Screen>
  );
}
