import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { useIsNarrowLayout } from '@/components/ui/useIsNarrowLayout';
import { useDevice } from '@/hooks/useDevice';
import { getLanguage } from '@/i18n';
import { getServerTime } from '@/services/clock';
import type { DateTimePickerProps } from '@/services/device/types';
import { useActiveColorScheme, usePalette } from '@/theme';
import {
  formatDate,
  formatDateTime,
  formatDay,
  formatTime,
  TIME_ZONE_LABEL,
  toInstant,
  toPlainDate,
} from '@/utils/dates';

import { Field } from './Field';
import { PickerButton } from './PickerButton';
import type { FieldProps } from './types';

type Mode = DateTimePickerProps['mode'];

interface ModeFormat {
  icon: IconName;
  parseValue: (value: string) => Date;
  serializeValue: (instant: Date) => string;
  formatValue: (instant: Date) => string;
}

/** "Thu 14 Jan" in the current year, and "14 Jan 2028" in any other. */
function formatPickedDate(instant: Date): string {
  const isCurrentYear = formatDate(instant, 'yyyy') === formatDate(getServerTime(), 'yyyy');
  return isCurrentYear ? formatDay(instant) : formatDate(instant);
}

const MODE_FORMATS: Record<Mode, ModeFormat> = {
  date: {
    icon: 'event',
    parseValue: (value) => toInstant(value, '12:00'),
    serializeValue: toPlainDate,
    formatValue: formatPickedDate,
  },
  time: {
    icon: 'schedule',
    parseValue: (value) => toInstant(toPlainDate(getServerTime()), value),
    serializeValue: formatTime,
    formatValue: formatTime,
  },
  datetime: {
    icon: 'event',
    parseValue: (value) => new Date(value),
    serializeValue: (instant) => toInstant(toPlainDate(instant), formatTime(instant)).toISOString(),
    formatValue: formatDateTime,
  },
};

interface DateTimeFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  /** The value is "2027-01-14" for `date`, "12:30" for `time` and ISO 8601 for `datetime`. */
  mode: Mode;
  minimumDate?: Date;
  maximumDate?: Date;
  placeholder?: string;
}

export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  mode,
  minimumDate,
  maximumDate,
  placeholder,
  label,
  hint,
  isOptional,
}: DateTimeFieldProps<Values, Output>) {
  const { t } = useTranslation(['common', 'ui']);
  const { DateTimePicker } = useDevice();
  const colorScheme = useActiveColorScheme();
  const palette = usePalette();
  const { field, fieldState } = useController({ control, name });
  const [draft, setDraft] = useState<Date | null>(null);
  const isNarrow = useIsNarrowLayout();
  const format = MODE_FORMATS[mode];
  const instant = field.value ? format.parseValue(field.value) : undefined;
  // Android's picker is a dialog of its own; the inline one needs a sheet around it.
  const isDialog = Platform.OS === 'android';

  function openPicker() {
    Keyboard.dismiss();
    const defaultTime = Math.min(
      Math.max(getServerTime(), minimumDate?.getTime() ?? 0),
      maximumDate?.getTime() ?? Infinity,
    );
    setDraft(instant ?? new Date(defaultTime));
  }

  function saveValue(value: Date | null) {
    field.onChange(value && format.serializeValue(value));
    setDraft(null);
  }

  const picker = draft && (
    <DateTimePicker
      mode={mode}
      value={draft}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={getLanguage()}
      colorScheme={colorScheme}
      accentColor={palette.accent}
      accessibilityLabel={label}
      onChange={isDialog ? saveValue : setDraft}
      onClose={() => setDraft(null)}
    />
  );

  return (
    <Field
      label={mode === 'time' ? `${label} (${TIME_ZONE_LABEL})` : label}
      hint={hint}
      isOptional={isOptional}
      errorMessage={fieldState.error?.message}
      labelAccessory={
        isOptional &&
        instant && (
          <Button
            label={t('actions.remove')}
            aria-label={t('ui:clear', { label })}
            variant="text"
            size="small"
            onPress={() => saveValue(null)}
          />
        )
      }
    >
      <PickerButton
        label={label}
        icon={format.icon}
        isIconHidden={isNarrow && mode !== 'datetime'}
        valueText={instant && format.formatValue(instant)}
        placeholder={placeholder}
        hasError={fieldState.invalid}
        onPress={openPicker}
      />
      {isDialog ? (
        picker
      ) : (
        <Sheet
          isOpen={draft !== null}
          onClose={() => setDraft(null)}
          title={label}
          subtitle={mode === 'date' ? undefined : TIME_ZONE_LABEL}
          footer={
            <Button
              label={t('actions.done')}
              disabled={draft === null}
              onPress={() => saveValue(draft)}
            />
          }
        >
          {picker}
        </Sheet>
      )}
    </Field>
  );
}
