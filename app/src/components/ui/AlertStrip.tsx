import { XStack } from '@tamagui/stacks';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface AlertStripProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  trailingLabel?: string;
  tone?: 'danger' | 'warning';
}

/** The top edge of an overdue or urgent card. Use it in a `Card` without padding. */
export function AlertStrip({
  label,
  icon = 'warning',
  trailingIcon,
  trailingLabel,
  tone = 'danger',
}: AlertStripProps) {
  const foreground = tone === 'danger' ? '$onStatus' : '$warning';
  return (
    <XStack
      minHeight="$controlSmall"
      paddingHorizontal="$lg"
      paddingVertical="$xs"
      gap="$inline"
      alignItems="center"
      backgroundColor={tone === 'danger' ? '$danger' : '$warningTonal'}
    >
      <Icon name={icon} size="md" color={foreground} />
      <Text variant="labelStrong" color={foreground} flex={1}>
        {label}
      </Text>
      {trailingLabel ? (
        <Text variant="badge" color={foreground}>
          {trailingLabel}
        </Text>
      ) : null}
      {trailingIcon && <Icon name={trailingIcon} size="md" color={foreground} />}
    </XStack>
  );
}
