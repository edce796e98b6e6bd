import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { Analytics } from '@/hooks/analytics/useAnalytics';
import { compareVolume, describeComparedCount } from '@/utils/analytics';
import { formatNumber } from '@/utils/money';

import { Bars } from './Bars';
import { ChangeLabel } from './ChangeLabel';
import { ChartCard } from './ChartCard';
import { ChartFrame } from './ChartFrame';

const BAR_WIDTH = 28;
const BAR_RADIUS = 8;
const COUNT_LABEL_WIDTH = 56;
/** The space between two labels, in characters. */
const LABEL_GAP_LENGTH = 2;
/** Leaves room for the count above the tallest bar. */
const HEADROOM_FACTOR = 1.3;

function getLongestWordLength(label: string): number {
  return Math.max(...label.split(' ').map((word) => word.length));
}

export function CategoryChart({ categories }: Pick<Analytics, 'categories'>) {
  const { t } = useTranslation(['analytics', 'requests']);
  // Each column is as wide as its longest word needs, so that no label breaks inside a word.
  const columns = categories
    .map((entry) => {
      // The no-break space keeps "&" off a line of its own.
      const label = t(`requests:categories.${entry.category}`).replace('& ', '&\u00a0');
      return { ...entry, label, weight: getLongestWordLength(label) + LABEL_GAP_LENGTH };
    })
    .sort((first, second) => second.count - first.count);
  const totalWeight = columns.reduce((total, { weight }) => total + weight, 0);

  function renderChart(width: number) {
    const getMargin = (index: number) =>
      ((width * (columns[index]?.weight ?? 0)) / totalWeight - BAR_WIDTH) / 2;
    return (
      <>
        <Bars
          width={width}
          barWidth={BAR_WIDTH}
          barRadius={BAR_RADIUS}
          initialSpacing={getMargin(0)}
          maxValue={Math.max(1, ...columns.map(({ count }) => count)) * HEADROOM_FACTOR}
          bars={columns.map(({ count }, index) => ({
            value: count,
            spacing: getMargin(index) + getMargin(index + 1),
            topLabelComponent: () => (
              <YStack width={COUNT_LABEL_WIDTH} paddingBottom="$xs" alignItems="center">
                <Text variant="badge">{formatNumber(count)}</Text>
              </YStack>
            ),
          }))}
        />
        <XStack>
          {columns.map((column) => (
            <YStack
              key={column.category}
              flex={column.weight}
              gap="$xs"
              alignItems="center"
              justifyContent="space-between"
            >
              <Text
                variant="tab"
                color="$textSecondary"
                textAlign="center"
                maxFontSizeMultiplier={1}
              >
                {column.label}
              </Text>
              <ChangeLabel change={compareVolume(column)} />
            </YStack>
          ))}
        </XStack>
      </>
    );
  }

  return (
    <ChartCard title={t('categories')}>
      <ChartFrame
        description={columns
          .map((column) => describeComparedCount(column.label, column))
          .join('. ')}
      >
        {renderChart}
      </ChartFrame>
    </ChartCard>
  );
}
