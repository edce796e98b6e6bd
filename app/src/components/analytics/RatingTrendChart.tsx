import { XStack } from '@tamagui/stacks';
import { CurveType, LineChart } from 'react-native-gifted-charts';

import { Text } from '@/components/ui/Text';
import type { Analytics } from '@/hooks/analytics/useAnalytics';
import { getTextStyle, space, usePalette } from '@/theme';
import { formatRating } from '@/utils/analytics';
import { formatDate, formatDateRange } from '@/utils/dates';

import { ChartFrame } from './ChartFrame';

const MAX_STARS = 5;
const HEIGHT = 88;
const AXIS_WIDTH = 32;
const SECTION_COUNT = 2;
const LINE_THICKNESS = 2.5;
const POINT_RADIUS = 4;
const AREA_OPACITY = { top: 0.25, bottom: 0.03 };

/** Needs at least two points. */
export function RatingTrendChart({ ratingTrend }: Pick<Analytics, 'ratingTrend'>) {
  const palette = usePalette();
  const lowestRating = Math.min(...ratingTrend.map((point) => point.averageRating));
  const axisMinimum = Math.min(Math.floor(lowestRating), MAX_STARS - 1);
  const axisSpan = MAX_STARS - axisMinimum;
  const axisDays = [ratingTrend[0]?.firstDay, ratingTrend.at(-1)?.lastDay];
  const description = ratingTrend
    .map(
      (point) =>
        `${formatDateRange(point.firstDay, point.lastDay)}: ${formatRating(point.averageRating)}`,
    )
    .join('. ');

  return (
    <ChartFrame description={description}>
      {(width) => (
        <>
          <LineChart
            data={ratingTrend.map((point, index) => ({
              value: point.averageRating - axisMinimum,
              hideDataPoint: index < ratingTrend.length - 1,
            }))}
            width={width - AXIS_WIDTH}
            height={HEIGHT}
            maxValue={axisSpan}
            noOfSections={SECTION_COUNT}
            initialSpacing={0}
            endSpacing={0}
            spacing={(width - AXIS_WIDTH - space.sm) / (ratingTrend.length - 1)}
            curved
            curveType={CurveType.QUADRATIC}
            thickness={LINE_THICKNESS}
            color={palette.accent}
            dataPointsColor={palette.accent}
            dataPointsRadius={POINT_RADIUS}
            areaChart
            startFillColor={palette.accent}
            endFillColor={palette.accent}
            startOpacity={AREA_OPACITY.top}
            endOpacity={AREA_OPACITY.bottom}
            rulesType="solid"
            rulesColor={palette.divider}
            xAxisColor={palette.divider}
            xAxisLabelsHeight={0}
            yAxisThickness={0}
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisLabelTexts={[axisMinimum, axisMinimum + axisSpan / 2, MAX_STARS].map(formatRating)}
            yAxisTextStyle={{ ...getTextStyle('caption'), color: palette.textSecondary }}
            disableScroll
          />
          <XStack paddingLeft={AXIS_WIDTH} justifyContent="space-between">
            {axisDays.map((day) => (
              <Text key={day} variant="caption" color="$textSecondary">
                {day && formatDate(day, 'd MMM')}
              </Text>
            ))}
          </XStack>
        </>
      )}
    </ChartFrame>
  );
}
