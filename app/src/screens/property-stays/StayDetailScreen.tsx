import { useTranslation } from 'react-i18next';

import { StayDetailSkeleton } from '@/components/property-stays/StayDetailSkeleton';
import { StayManagerActions } from '@/components/property-stays/StayManagerActions';
import { StayOverview } from '@/components/property-stays/StayOverview';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMembership } from '@/hooks/account/useWorkspace';
import { useStay } from '@/hooks/stays/usePropertyStays';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';
import { isStayEditable } from '@/utils/property-stays';

export function StayDetailScreen({ route, navigation }: ScreenProps<'StayDetail'>) {
  const { t } = useTranslation(['propertyStays', 'common']);
  const { stayId } = route.params;
  const { propertyName, role } = useMembership();
  const now = useNow();
  const query = useStay(stayId);
  const canManage = role === 'manager' && query.data && isStayEditable(query.data, now);

  const header = (
    <StackHeader
      title={query.data ? t('common:room', { room: query.data.room }) : t('detail.title')}
      subtitle={query.data?.roomName || propertyName}
      trailing={
        canManage && (
          <IconButton
            icon="edit"
            label={t('detail.edit')}
            onPress={() => navigation.navigate('StayForm', { stayId })}
          />
        )
      }
    />
  );

  return (
    <Screen header={header}>
      <QueryState query={query} skeleton={<StayDetailSkeleton />}>
        {(stay) => (
          <ScrollBody onRefresh={query.refetch}>
            <StayOverview stay={stay} />
            {canManage && <StayManagerActions stay={stay} />}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
