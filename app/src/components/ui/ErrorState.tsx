import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/services/api/errors';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation(['ui', 'common']);
  return (
    <EmptyState
      icon="error-outline"
      tone="danger"
      title={t('errorTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('common:actions.retry'), onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
