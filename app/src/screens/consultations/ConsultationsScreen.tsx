import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailSkeleton } from '@/components/ui/Skeleton';
import { ConsultationCard } from '@/components/consultations/ConsultationCard';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListBody } from '@/components/ui/ListBody';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useConsultations, type ConsultationStatus } from '@/hooks/consultations/useConsultations';
import type { ScreenProps } from '@/navigation/types';

const STATUS_FILTERS = [undefined, 'requested', 'scheduled', 'done', 'cancelled'] as const;

export function ConsultationsScreen({ route, navigation }: ScreenProps<'Consultations'>) {
  const { t } = useTranslation(['consultations', 'common']);
  const { propertyId } = route.params;
  const [status, setStatus] = useState<ConsultationStatus>();
  const consultationsQuery = useConsultations(propertyId, status);
  const openRequestForm = propertyId
    ? () => navigation.navigate('RequestConsultation', { propertyId })
    : undefined;

  const askButton = openRequestForm && (
    <Button
      label={t('ask')}
      icon="add"
      variant="surface"
      size="compact"
      onPress={openRequestForm}
    />
  );
  const statusFilter = !propertyId && (
    <ChipRow>
      {STATUS_FILTERS.map((value) => (
        <Chip
          key={value ?? 'all'}
          label={value ? t(`statuses.${value}`) : t('common:all')}
          isSelected={value === status}
          onPress={() => setStatus(value)}
        />
      ))}
    </ChipRow>
  );
  const emptyState = (
    <EmptyState
      icon="forum"
      artwork="scene-warung"
      title={t(propertyId ? 'emptyTitle' : 'agentEmptyTitle')}
      message={t(propertyId ? 'emptyMessage' : 'agentEmptyMessage')}
      action={openRequestForm && { label: t('requestTitle'), onPress: openRequestForm }}
    />
  );

  return (
    <Screen header={<StackHeader title={t('title')} trailing={askButton} />} toolbar={statusFilter}>
      <QueryState query={consultationsQuery} skeleton={<DetailSkeleton />}>
        {(consultations) => (
          <ListBody
            data={consultations}
            keyExtractor={(consultation) => consultation.id}
            renderItem={({ item }) => (
              <ConsultationCard consultation={item} isAgent={!propertyId} />
            )}
            ListEmptyComponent={emptyState}
            onRefresh={consultationsQuery.refetch}
            pagination={consultationsQuery}
          />
        )}
      </QueryState>
    </Screen>
  );
}
