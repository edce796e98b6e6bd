import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { ScoreBand } from '@/hooks/compliance/useCompliance';

import { BAND_STYLES } from './score-bands';

/** A score with its band in words, so that colour is never the only sign. */
export function ScoreLabel({ score, band }: { score: number; band: ScoreBand }) {
  const { t } = useTranslation('compliance');
  const color = BAND_STYLES[band].textColor;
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
