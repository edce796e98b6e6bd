import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '@/components/ui/Skeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListBody } from '@/components/ui/ListBody';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { usePartners } from '@/hooks/partners/usePartners';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { PartnerCard } from './PartnerCard';

export function PartnerList({ search }: { search: string }) {
  const { t } = useTranslation(['partners', 'consultations']);
  const navigation = useAppNavigation();
  const partnersQuery = usePartners(search);

  const consultationsLink = (
    <ListGroup>
      <ListRow
        icon="forum"
        title={t('consultations:title')}
        subtitle={t('consultations:agentHint')}
        onPress={() => navigation.navigate('Consultations', {})}
      />
    </ListGroup>
  );
  const emptyState = search ? (
    <EmptyState icon="search-off" title={t('noMatch.title')} message={t('noMatch.message')} />
  ) : (
    <EmptyState
      icon="holiday-village"
      artwork="scene-hotel"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('add'), onPress: () => navigation.navigate('PartnerEditor', {}) }}
    />
  );

  return (
    <QueryState query={partnersQuery} skeleton={<ListSkeleton thumbnail="md" />}>
      {(partners) => (
        <ListBody
          data={partners}
          keyExtractor={(partner) => partner.id}
          renderItem={({ item }) => (
            <PartnerCard
              partner={item}
              onPress={() => navigation.navigate('Partner', { propertyId: item.id })}
            />
          )}
          ListHeaderComponent={search || partners.length === 0 ? null : consultationsLink}
          ListEmptyComponent={emptyState}
          onRefresh={partnersQuery.refetch}
          pagination={partnersQuery}
        />
      )}
    </QueryState>
  );
}
