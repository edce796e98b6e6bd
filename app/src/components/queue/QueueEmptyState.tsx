import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

interface QueueEmptyStateProps {
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function QueueEmptyState({ isFiltered, onClearFilters }: QueueEmptyStateProps) {
  const { t } = useTranslation('queue');
  if (isFiltered) {
    return (
      <EmptyState
        icon="filter-list"
        title={t('empty.filteredTitle')}
        message={t('empty.filteredMessage')}
        action={{ label: t('empty.showAll'), onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon="done-all"
      artwork="scene-rice-terrace"
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );
}
