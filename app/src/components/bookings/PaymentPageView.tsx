import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { useDevice } from '@/hooks/useDevice';
import { getLanguage } from '@/i18n';
import { createConnectionError } from '@/services/api/errors';
import { getRuntime } from '@/services/runtime';

interface PaymentPageViewProps {
  path: string;
  onPageLoad: () => void;
}

export function PaymentPageView({ path, onPageLoad }: PaymentPageViewProps) {
  const { t } = useTranslation('bookings');
  const { WebView } = useDevice();
  const insets = useSafeAreaInsets();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  function handleLoad() {
    // A web view also finishes loading the error page of a failed call.
    setStatus((current) => (current === 'failed' ? current : 'loaded'));
    onPageLoad();
  }

  if (status === 'failed') {
    return (
      <ScrollBody>
        <ErrorState error={createConnectionError('offline')} onRetry={() => setStatus('loading')} />
      </ScrollBody>
    );
  }
  return (
    <YStack flex={1} paddingBottom={insets.bottom}>
      <WebView
        url={`${getRuntime().config.apiUrl}${path}?lang=${getLanguage()}`}
        accessibilityLabel={t('payment.page')}
        onLoad={handleLoad}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <YStack position="absolute" inset={0} padding="$lg" backgroundColor="$background">
          <DetailSkeleton />
        </YStack>
      )}
    </YStack>
  );
}
