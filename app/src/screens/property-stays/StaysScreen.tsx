import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StayCard } from '@/components/property-stays/StayCard';
import { StaysEmptyState } from '@/components/property-stays/StaysEmptyState';
import { Button } from '@/components/ui/Button';
import { ListBody } from '@/components/ui/ListBody';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { TabHeader } from '@/components/ui/TabHeader';
import { useMembership } from '@/hooks/account/useWorkspace';
import { usePropertyStays, type StayStatus } from '@/hooks/stays/usePropertyStays';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { TabScreenProps } from '@/navigation/types';

const STATUSES = ['active', 'pending', 'ended'] as const;

export function StaysScreen({ navigation }: TabScreenProps<'Stays'>) {
  const { t } = useTranslation(['propertyStays', 'common']);
  const { propertyId, propertyName, role } = useMembership();
  const [status, setStatus] = useState<StayStatus>('active');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const isSearch = search !== '';
  const query = usePropertyStays(propertyId, isSearch ? { search } : { status });
  const createStay = role === 'manager' ? () => navigation.navigate('StayForm', {}) : undefined;

  const header = (
    <TabHeader
      title={t('common:tabs.stays')}
      subtitle={propertyName}
      trailing={
        createStay && (
          <Button
            label={t('newStay')}
            icon="add"
            variant="surface"
            size="medium"
            onPress={createStay}
          />
        )
      }
    />
  );
  const toolbar = (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('search')} />
      {!isSearch && (
        <SegmentedControl
          options={STATUSES.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      )}
    </>
  );

  return (
    <Screen header={header} toolbar={toolbar}>
      <QueryState query={query} skeleton={<ListSkeleton thumbnail="md" />}>
        {(stays) => (
          <ListBody
            key={`${propertyId}/${status}/${search}`}
            data={stays}
            keyExtractor={({ id }) => id}
            renderItem={({ item: stay }) => (
              <StayCard
                stay={stay}
                showsStatus={isSearch}
                onPress={() => navigation.navigate('StayDetail', { stayId: stay.id })}
              />
            )}
            ListEmptyComponent={
              <StaysEmptyState status={status} isSearch={isSearch} onCreate={createStay} />
            }
            pagination={query}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}
