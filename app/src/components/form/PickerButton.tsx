import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/ui/Icon';
import { InputFrame } from '@/components/ui/InputFrame';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  /** Leaves the icon's width to the value, for a button that shares its row. */
  isIconHidden?: boolean;
  hasError?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  isIconHidden = false,
  hasError,
  onPress,
}: PickerButtonProps) {
  const { t } = useTranslation('ui');
  const shownText = valueText ?? placeholder ?? t('choose');
  return (
    <PressableScale scale="card" aria-label={`${label}: ${shownText}`} onPress={onPress}>
      <InputFrame icon={isIconHidden ? undefined : icon} hasError={hasError}>
        <Text variant="value" color={valueText ? '$text' : '$textSecondary'} flex={1}>
          {shownText}
        </Text>
        {!icon && <Icon name="expand-more" color="$textSecondary" />}
      </InputFrame>
    </PressableScale>
  );
}
