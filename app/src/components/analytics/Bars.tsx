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
export function Bars({ bars, barRadius, ...chartProps }: BarsProps) {
  const palette = usePalette();
  return (
    <BarChart
      {...chartProps}
      data={bars}
      height={HEIGHT}
      frontColor={palette.primary}
      barBorderTopLeftRadius={barRadius}
      barBorderTopRightRadius={barRadius}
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
