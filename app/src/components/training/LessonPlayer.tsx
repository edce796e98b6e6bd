import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useDevice } from '@/hooks/useDevice';
import { getVideoSource } from '@/services/api/videos';

const ASPECT_RATIO = 16 / 9;

interface LessonPlayerProps {
  url: string;
  title: string;
  onEnd: () => void;
}

export function LessonPlayer({ url, title, onEnd }: LessonPlayerProps) {
  const { t } = useTranslation(['training', 'common']);
  const { VideoPlayer } = useDevice().videos;
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    const retryButton = (
      <Button
        label={t('common:actions.retry')}
        variant="surface"
        size="small"
        onPress={() => setHasFailed(false)}
      />
    );
    return <Banner icon="videocam-off" message={t('videoFailed')} action={retryButton} />;
  }
  return (
    <YStack
      aspectRatio={ASPECT_RATIO}
      borderRadius="$card"
      overflow="hidden"
      backgroundColor="$surfaceVariant"
    >
      <VideoPlayer
        source={getVideoSource(url)}
        accessibilityLabel={title}
        onEnd={onEnd}
        onError={() => setHasFailed(true)}
      />
    </YStack>
  );
}
