import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { TIME_ZONE } from '@/utils/dates';

import type { DateTimePickerProps } from './types';

/** The library throws when `minimumDate` is after `maximumDate`, as it is once a stay has ended. */
function getRange({ minimumDate, maximumDate }: DateTimePickerProps) {
  const isInverted = minimumDate && maximumDate && minimumDate > maximumDate;
  return { minimumDate, maximumDate: isInverted ? minimumDate : maximumDate };
}

export function InlinePicker(props: DateTimePickerProps): ReactElement {
  const { colorScheme, onChange, onClose, ...pickerProps } = props;
  return (
    <NativePicker
      {...pickerProps}
      {...getRange(props)}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      timeZoneName={TIME_ZONE}
      themeVariant={colorScheme}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

/** Resolves with null when the dialog is dismissed. */
function showDialog(
  mode: 'date' | 'time',
  value: Date,
  props: DateTimePickerProps,
): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      ...getRange(props),
      is24Hour: true,
      timeZoneName: TIME_ZONE,
      onValueChange: (_event, selectedValue) => resolve(selectedValue),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Android has no combined dialog, and its time dialog ignores the minimum and maximum. */
async function pickWithDialogs(props: DateTimePickerProps): Promise<Date | null> {
  if (props.mode !== 'datetime') return showDialog(props.mode, props.value, props);
  const date = await showDialog('date', props.value, props);
  const value = date && (await showDialog('time', date, props));
  if (!value) return null;
  if (props.minimumDate && value < props.minimumDate) return props.minimumDate;
  if (props.maximumDate && value > props.maximumDate) return props.maximumDate;
  return value;
}

export function DialogPicker(props: DateTimePickerProps): null {
  const openDialogs = useEffectEvent(async () => {
    try {
      const value = await pickWithDialogs(props);
      if (value) props.onChange(value);
    } finally {
      props.onClose();
    }
  });
  useEffect(() => void openDialogs(), []);
  return null;
}

export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
