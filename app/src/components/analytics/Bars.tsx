import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { usePalette } from '@/theme';

const HEIGHT = 104;

interface BarsProps {
  bars: barDataItem[];
  width: number;
  barWidth: number;
  barRadius: number;
  initialSpacing: number;
  /** The value at the top of the chart. */
  maxValue: number;
}

/** Bars on a baseline, with no axis labels. */
export function Bars({ bars, barRadius, initialSpacing, ...chartProps }: BarsProps) {
  const palette = usePalette();
  // The chart's own `initialSpacing` pads two nested views, so an empty bar makes the margin.
  const spacer = { value: 0, barWidth: initialSpacing, spacing: 0 };
  return (
    <BarChart
      {...chartProps}
      data={[spacer, ...bars]}
      height={HEIGHT}
      frontColor={palette.primary}
      barBorderTopLeftRadius={barRadius}
      barBorderTopRightRadius={barRadius}
      initialSpacing={0}
      spacing={0}
      endSpacing={0}
      xAxisColor={palette.divider}
      xAxisLabelsHeight={0}
      yAxisExtraHeight={0}
      yAxisThickness={0}
      yAxisLabelWidth={0}
      hideYAxisText
      hideRules
      disableScroll
      disablePress
    />
  );
}
