import { XStack, YStack } from '@tamagui/stacks';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ScoreBand } from '@/hooks/compliance/useCompliance';

import { BAND_STYLES, MAX_SCORE } from './score-bands';
import { ScoreLabel } from './ScoreLabel';

interface ScoreBarProps {
  label: string;
  score: number;
  band: ScoreBand;
}

export function ScoreBar({ label, score, band }: ScoreBarProps) {
  return (
    <YStack minHeight="$touchTarget" gap="$inline" justifyContent="center">
      <XStack gap="$md" alignItems="baseline" justifyContent="space-between">
        <Text variant="label">{label}</Text>
        <ScoreLabel score={score} band={band} />
      </XStack>
      <ProgressBar fraction={score / MAX_SCORE} color={BAND_STYLES[band].fillColor} />
    </YStack>
  );
}
