import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { Analytics } from '@/hooks/analytics/useAnalytics';
import { applyAlpha, opacity, space, usePalette } from '@/theme';
import { describeComparedCount, type ComparedCount } from '@/utils/analytics';

import { Bars } from './Bars';
import { ChartCard } from './ChartCard';
import { ChartFrame } from './ChartFrame';

const LABELLED_HOURS = [0, 6, 12, 18];
const BAR_RADIUS = 4;

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

function findBusiestHour(hours: Analytics['hours'], key: keyof ComparedCount) {
  const maxCount = Math.max(...hours.map((entry) => entry[key]));
  return maxCount > 0 ? hours.find((entry) => entry[key] === maxCount) : undefined;
}

export function HourChart({ hours }: Pick<Analytics, 'hours'>) {
  const { t } = useTranslation('analytics');
  const palette = usePalette();
  const busiest = findBusiestHour(hours, 'count');
  const previouslyBusiest = findBusiestHour(hours, 'previousCount');
  if (!busiest) return null;

  const summary = [t('hours.busiest', { time: formatHour(busiest.hour) })];
  if (previouslyBusiest && previouslyBusiest !== busiest) {
    summary.push(t('hours.previouslyBusiest', { time: formatHour(previouslyBusiest.hour) }));
  }
  const description = hours
    .filter(({ count }) => count > 0)
    .map((entry) => describeComparedCount(formatHour(entry.hour), entry))
    .join('. ');

  return (
    <ChartCard title={t('hours.title')}>
      <Text variant="label" color="$textSecondary">
        {summary.join(', ')}
      </Text>
      <ChartFrame description={description}>
        {(width) => (
          <>
            <Bars
              width={width}
              barWidth={width / hours.length - space.xs}
              barRadius={BAR_RADIUS}
              initialSpacing={space.xxs}
              maxValue={busiest.count}
              bars={hours.map((entry) => ({
                value: entry.count,
                spacing: space.xs,
                frontColor:
                  entry === busiest ? palette.accent : applyAlpha(palette.accent, opacity.disabled),
              }))}
            />
            <XStack>
              {LABELLED_HOURS.map((hour) => (
                <Text key={hour} flex={1} variant="caption" color="$textSecondary">
                  {formatHour(hour)}
                </Text>
              ))}
            </XStack>
          </>
        )}
      </ChartFrame>
    </ChartCard>
  );
}
