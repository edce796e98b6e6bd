import { XStack } from '@tamagui/stacks';

import { getHitSlop, opacity, size } from '@/theme';

import { useChipRowLayoutHandler } from './ChipRow';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const HORIZONTAL_PADDING = { small: 14, medium: 11 };

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** Marks a chip that opens an option sheet. */
  hasMenu?: boolean;
  size?: 'small' | 'medium';
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  hasMenu,
  size: chipSize = 'small',
  disabled,
}: ChipProps) {
  const height = chipSize === 'small' ? size.controlSmall : size.controlMedium;
  const foreground = isSelected ? '$onPrimary' : '$text';
  const handleLayout = useChipRowLayoutHandler(isSelected);
  return (
    <PressableScale
      aria-label={label}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onPress}
      onLayout={handleLayout}
      hitSlop={getHitSlop(height)}
    >
      <XStack
        minHeight={height}
        paddingHorizontal={HORIZONTAL_PADDING[chipSize]}
        gap={chipSize === 'small' ? '$inline' : '$xs'}
        alignItems="center"
        borderRadius="$pill"
        backgroundColor={isSelected ? '$primary' : '$surface'}
        opacity={disabled ? opacity.disabled : 1}
      >
        {icon && <Icon name={icon} size="sm" color={isSelected ? '$onPrimary' : '$accent'} />}
        <Text variant={chipSize === 'small' ? 'label' : 'labelStrong'} color={foreground}>
          {label}
        </Text>
        {hasMenu && <Icon name="expand-more" size="sm" color={foreground} />}
      </XStack>
    </PressableScale>
  );
}
