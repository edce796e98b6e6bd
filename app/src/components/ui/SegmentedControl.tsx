import { XStack, YStack } from '@tamagui/stacks';

import { duration, getHitSlop, radius, size } from '@/theme';

import { PressableScale } from './PressableScale';
import { SlidingHighlight } from './SlidingHighlight';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string | number> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  'aria-label'?: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  'aria-label': accessibleName,
}: SegmentedControlProps<Value>) {
  return (
    <YStack padding="$xs" borderRadius="$pill" backgroundColor="$surfaceVariant">
      <XStack role="tablist" aria-label={accessibleName}>
        <SlidingHighlight
          selectedIndex={options.findIndex((option) => option.value === value)}
          itemCount={options.length}
          color="$primary"
          borderRadius={radius.pill}
          durationMs={duration.base}
        />
        {options.map((option) => (
          <PressableScale
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            hitSlop={getHitSlop(size.controlCompact)}
            flex={1}
          >
            <YStack
              flexGrow={1}
              minHeight="$controlCompact"
              paddingHorizontal="$xs"
              justifyContent="center"
            >
              <Text
                variant={options.length > 3 ? 'labelStrong' : 'rowTitle'}
                color={option.value === value ? '$onPrimary' : '$textSecondary'}
                textAlign="center"
              >
                {option.label}
              </Text>
            </YStack>
          </PressableScale>
        ))}
      </XStack>
    </YStack>
  );
}
