import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import type { ScoreBand } from '@/hooks/compliance/useCompliance';
import { useColor } from '@/theme';

import { BAND_STYLES, MAX_SCORE } from './score-bands';

export const RING_DIAMETER = 116;
const STROKE_WIDTH = 10;
const CENTER = RING_DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export function ScoreRing({ score, band }: { score: number; band: ScoreBand }) {
  const { t } = useTranslation('compliance');
  const { textColor, fillColor, trackColor } = BAND_STYLES[band];
  return (
    <YStack
      accessible
      role="img"
      aria-label={t('scoreLabel', { score, band: t(`bands.${band}`) })}
      width={RING_DIAMETER}
      height={RING_DIAMETER}
      alignItems="center"
      justifyContent="center"
    >
      <Svg width={RING_DIAMETER} height={RING_DIAMETER} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE} stroke={useColor(trackColor)} />
        <Circle
          {...CIRCLE}
          stroke={useColor(fillColor)}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * score) / MAX_SCORE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Text variant="score" color={textColor} allowFontScaling={false}>
        {score}
      </Text>
      <Text variant="caption" color="$textSecondary" allowFontScaling={false}>
        {t('outOf')}
      </Text>
    </YStack>
  );
}
