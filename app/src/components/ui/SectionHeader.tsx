import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  caption?: string;
  trailing?: ReactNode;
  size?: 'large' | 'small';
}

export function SectionHeader({ title, caption, trailing, size = 'large' }: SectionHeaderProps) {
  return (
    <XStack
      paddingTop={size === 'large' ? '$sm' : '$none'}
      columnGap="$md"
      flexWrap="wrap"
      alignItems="center"
      justifyContent="space-between"
    >
      <Text role="heading" variant={size === 'large' ? 'section' : 'rowTitle'}>
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" color="$textSecondary">
          {caption}
        </Text>
      ) : null}
      {trailing}
    </XStack>
  );
}
