import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListBody } from '@/components/ui/ListBody';
import { QueryState } from '@/components/ui/QueryState';
import { usePartners } from '@/hooks/partners/usePartners';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { PartnerCard } from './PartnerCard';

export function PartnerList({ search }: { search: string }) {
  const { t } = useTranslation('partners');
  const navigation = useAppNavigation();
  const partnersQuery = usePartners(search);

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
    <QueryState query={partnersQuery}>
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
          ListEmptyComponent={emptyState}
          onRefresh={partnersQuery.refetch}
          pagination={partnersQuery}
        />
      )}
    </QueryState>
  );
}
