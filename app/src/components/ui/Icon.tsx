import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { iconSize, useColor, type ColorToken, type IconSize } from '@/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: IconSize;
  color?: ColorToken;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 'lg', color = '$accent' }: IconProps) {
  return <MaterialIcons aria-hidden name={name} size={iconSize[size]} color={useColor(color)} />;
}
