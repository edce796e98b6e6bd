import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { StayStatus } from '@/hooks/stays/usePropertyStays';

interface StaysEmptyStateProps {
  status: StayStatus;
  isSearch: boolean;
  /** Absent for staff, who cannot create stays. */
  onCreate?: () => void;
}

export function StaysEmptyState({ status, isSearch, onCreate }: StaysEmptyStateProps) {
  const { t } = useTranslation('propertyStays');
  if (isSearch)
    return <EmptyState icon="search-off" title={t('noMatchTitle')} message={t('noMatchMessage')} />;
  if (status === 'ended')
    return <EmptyState icon="history" title={t('empty.ended')} message={t('empty.endedMessage')} />;
  return (
    <EmptyState
      artwork="scene-villa"
      icon="king-bed"
      title={t(`empty.${status}`)}
      message={t(onCreate ? 'empty.manager' : 'empty.staff')}
      action={onCreate && { label: t('form.create'), onPress: onCreate }}
    />
  );
}
