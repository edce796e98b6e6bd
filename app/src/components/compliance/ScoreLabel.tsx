import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { ScoreBand } from '@/hooks/compliance/useCompliance';

import { BAND_STYLES } from './score-bands';

interface ScoreLabelProps {
  score: number;
  band: ScoreBand;
  /** Puts the band below the score, to leave the width of a list row to its title. */
  isStacked?: boolean;
}

const STACKED_MAX_WIDTH = 80;

/** A score with its band in words, so that colour is never the only sign. */
export function ScoreLabel({ score, band, isStacked = false }: ScoreLabelProps) {
  const { t } = useTranslation('compliance');
  const color = BAND_STYLES[band].textColor;
  if (isStacked) {
    return (
      <YStack maxWidth={STACKED_MAX_WIDTH} alignItems="flex-end">
        <Text variant="section" color={color}>
          {score}
        </Text>
        <Text variant="caption" color={color} textAlign="right">
          {t(`bands.${band}`)}
        </Text>
      </YStack>
    );
  }
  return (
    <XStack gap="$inline" alignItems="baseline">
      <Text variant="caption" color={color} flexShrink={0}>
        {t(`bands.${band}`)}
      </Text>
      <Text variant="rowTitle" color={color} flexShrink={0}>
        {score}
      </Text>
    </XStack>
  );
}
