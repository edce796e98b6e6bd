import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface ChartCardProps {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function ChartCard({ title, trailing, children }: ChartCardProps) {
  return (
    <Card>
      <XStack columnGap="$md" flexWrap="wrap" alignItems="center" justifyContent="space-between">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {trailing}
      </XStack>
      {children}
    </Card>
  );
}
