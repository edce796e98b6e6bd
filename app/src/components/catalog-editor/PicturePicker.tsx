import { YStack } from '@tamagui/stacks';
import type { ComponentProps } from 'react';

import { ChipRow, useChipRowLayoutHandler } from '@/components/ui/ChipRow';
import { PressableScale } from '@/components/ui/PressableScale';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { borderWidth } from '@/theme';

interface Picture {
  label: string;
  thumbnail: ComponentProps<typeof Thumbnail>;
}

interface PictureOptionProps extends Picture {
  isSelected: boolean;
  onPress: () => void;
}

function PictureOption({ label, thumbnail, isSelected, onPress }: PictureOptionProps) {
  const handleLayout = useChipRowLayoutHandler(isSelected);
  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={handleLayout}
    >
      <YStack
        padding="$xxs"
        borderRadius={thumbnail.size === 'md' ? '$tile' : '$thumbnail'}
        borderWidth={borderWidth.thick}
        borderColor={isSelected ? '$accent' : '$transparent'}
      >
        <Thumbnail {...thumbnail} />
      </YStack>
    </PressableScale>
  );
}

interface PicturePickerProps<Value> {
  options: (Picture & { value: Value })[];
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
      {options.map((option) => (
        <PictureOption
          key={option.value}
          label={option.label}
          thumbnail={option.thumbnail}
          isSelected={option.value === value}
          onPress={() => onChange(option.value === value ? null : option.value)}
        />
      ))}
    </ChipRow>
  );
}
