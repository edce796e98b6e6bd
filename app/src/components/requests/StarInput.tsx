import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDevice } from '@/hooks/useDevice';

const STAR_COUNTS = [1, 2, 3, 4, 5];
const STAR_LABELS = ['poor', 'fair', 'good', 'veryGood', 'excellent'] as const;

interface StarInputProps {
  /** 0 until a star is chosen. */
  value: number;
  onChange: (stars: number) => void;
  errorMessage?: string;
}

export function StarInput({ value, onChange, errorMessage }: StarInputProps) {
  const { t } = useTranslation('requests');
  const { haptics } = useDevice();
  const starLabel = STAR_LABELS[value - 1];
  useAnnouncement(errorMessage);

  function chooseStars(count: number) {
    haptics.triggerHaptic('selection');
    onChange(count);
  }

  return (
    <YStack gap="$xs" alignItems="center">
      <XStack role="radiogroup" aria-label={t('rating.title')}>
        {STAR_COUNTS.map((count) => (
          <PressableScale
            key={count}
            role="radio"
            aria-label={t('rating.stars', { count })}
            aria-checked={count === value}
            onPress={() => chooseStars(count)}
          >
            <YStack padding="$xs">
              <Icon
                name={count <= value ? 'star' : 'star-border'}
                size="star"
                color={count <= value ? '$warningGraphic' : '$outline'}
              />
            </YStack>
          </PressableScale>
        ))}
      </XStack>
      <Text
        aria-live="polite"
        variant="rowTitle"
        color={errorMessage ? '$danger' : starLabel ? '$text' : '$textSecondary'}
      >
        {errorMessage ?? t(starLabel ? `rating.starLabels.${starLabel}` : 'rating.chooseStars')}
      </Text>
    </YStack>
  );
}
