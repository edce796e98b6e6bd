import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/services/api/errors';

import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isRetrying, isCompact }: ErrorStateProps) {
  const { t } = useTranslation(['ui', 'common']);
  const text = { title: t('errorTitle'), message: getErrorMessage(error) };
  const action = { label: t('common:actions.retry'), onPress: onRetry, isLoading: isRetrying };

  if (isCompact) {
    return <Banner {...text} tone="danger" action={<Button {...action} size="small" />} />;
  }
  return <EmptyState {...text} icon="error-outline" tone="danger" isAnnounced action={action} />;
}
