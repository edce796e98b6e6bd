import { XStack, YStack } from '@tamagui/stacks';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { shadow, usePalette } from '@/theme';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ScrollBody } from './ScrollBody';
import { ListSkeleton } from './Skeleton';
import { Text } from './Text';

const PROGRESS_DELAY_MS = 1000;

function DelayedProgress() {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), PROGRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <XStack
      position="absolute"
      top="$xxl"
      alignSelf="center"
      paddingHorizontal="$lg"
      minHeight="$controlCompact"
      gap="$sm"
      alignItems="center"
      borderRadius="$pill"
      backgroundColor="$surface"
      boxShadow={shadow.floating}
    >
      <ActivityIndicator aria-label={t('loading')} color={palette.accent} />
      <Text aria-live="polite" variant="label" color="$accent">
        {t('loading')}
      </Text>
    </XStack>
  );
}

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & {
    data: Data | undefined;
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  /** Set it inside a sheet or a scrolling body, which already has a gutter. */
  isInline?: boolean;
  /** Shows an error as a banner, where the full state would push Retry out of view. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Cached data wins over an error, so a failed refresh never empties a screen. */
export function QueryState<Data>({
  query,
  skeleton = <ListSkeleton />,
  isInline = false,
  isCompact,
  children,
}: QueryStateProps<Data>) {
  const { t } = useTranslation('ui');
  if (query.data !== undefined) return children(query.data);

  function renderFallback() {
    if (query.fetchStatus === 'paused') {
      return (
        <EmptyState
          icon="cloud-off"
          tone="warning"
          title={t('offlineTitle')}
          message={t('offlineMessage')}
        />
      );
    }
    if (query.error) {
      return (
        <ErrorState
          error={query.error}
          onRetry={() => void query.refetch()}
          isRetrying={query.fetchStatus === 'fetching'}
          isCompact={isCompact}
        />
      );
    }
    return (
      <YStack aria-busy flexGrow={isInline ? 0 : 1}>
        {skeleton}
        <DelayedProgress />
      </YStack>
    );
  }

  return isInline ? renderFallback() : <ScrollBody>{renderFallback()}</ScrollBody>;
}
