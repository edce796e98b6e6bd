import { YStack, type YStackProps } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Banner } from './Banner';

interface OfflineBannerProps extends YStackProps {
  message?: string;
}

export function OfflineBanner({ message, ...stackProps }: OfflineBannerProps) {
  const { t } = useTranslation('ui');
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <YStack {...stackProps}>
      <Banner icon="cloud-off" message={message ?? t('offline')} />
    </YStack>
  );
}
