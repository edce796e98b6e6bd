import { YStack } from '@tamagui/stacks';
import type { ComponentProps } from 'react';

import { ChipRow } from '@/components/ui/ChipRow';
import { PressableScale } from '@/components/ui/PressableScale';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { borderWidth } from '@/theme';

interface PicturePickerProps<Value> {
  options: { value: Value; label: string; thumbnail: ComponentProps<typeof Thumbnail> }[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** Pressing the selected picture again clears it. */
export function PicturePicker<Value extends string>({
  options,
  value,
  onChange,
}: PicturePickerProps<Value>) {
  return (
    <ChipRow>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="checkbox"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : option.value)}
          >
            <YStack
              padding="$xxs"
              borderRadius={option.thumbnail.size === 'md' ? '$tile' : '$thumbnail'}
              borderWidth={borderWidth.thick}
              borderColor={isSelected ? '$accent' : '$transparent'}
            >
              <Thumbnail {...option.thumbnail} />
            </YStack>
          </PressableScale>
        );
      })}
    </ChipRow>
  );
}
