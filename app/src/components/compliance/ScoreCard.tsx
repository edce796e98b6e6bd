import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Audit } from '@/hooks/compliance/useCompliance';
import { formatDate } from '@/utils/dates';

import { BAND_STYLES } from './score-bands';
import { ScoreRing } from './ScoreRing';

interface ScoreCardProps {
  audit: Audit;
  previousOverall: number | null;
  headline?: string;
  children?: ReactNode;
}

function getTrend(score: number, previousScore: number) {
  if (score === previousScore) return 'same';
  return score > previousScore ? 'up' : 'down';
}

export function ScoreCard({ audit, previousOverall, headline, children }: ScoreCardProps) {
  const { t } = useTranslation('compliance');
  const { tone, icon } = BAND_STYLES[audit.band];
  const captions = [t('auditedOn', { date: formatDate(audit.date, 'd MMM') })];
  if (previousOverall !== null) {
    const trend = getTrend(audit.overall, previousOverall);
    captions.push(t(`trend.${trend}`, { score: previousOverall }));
  }

  return (
    <Card flexDirection="row" gap="$lg" alignItems="center">
      <ScoreRing score={audit.overall} band={audit.band} />
      <YStack flex={1} gap="$xs" alignItems="flex-start">
        <XStack>
          <Badge label={t(`bands.${audit.band}`)} tone={tone} icon={icon} />
        </XStack>
        {headline && <Text variant="heading">{headline}</Text>}
        <Text variant="label" color="$textSecondary">
          {captions.join(' · ')}
        </Text>
        {children}
      </YStack>
    </Card>
  );
}
