import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Input } from '@/components/ui/Input';
import { LANGUAGES, type Language } from '@/i18n';

import { getFirstErrorMessage } from './errors';
import { Field } from './Field';
import type { FieldProps } from './types';

interface LocalizedTextFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  multiline?: boolean;
}

/** Edits an `{en, id}` value. Each input is named "<label>, <language>". */
export function LocalizedTextField<Values extends FieldValues, Output>({
  control,
  name,
  multiline,
  ...layoutProps
}: LocalizedTextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const translations: Record<Language, string> = value;

  return (
    <Field {...layoutProps} errorMessage={getFirstErrorMessage(fieldState.error)}>
      {LANGUAGES.map((language, index) => (
        <Input
          key={language}
          ref={index === 0 ? ref : undefined}
          aria-label={`${layoutProps.label}, ${t(`languages.${language}`)}`}
          placeholder={t(`languages.${language}`)}
          value={translations[language]}
          onChangeText={(text) => onChange({ ...translations, [language]: text })}
          onBlur={onBlur}
          multiline={multiline}
          hasError={fieldState.invalid}
          trailing={<Badge label={language.toUpperCase()} />}
        />
      ))}
    </Field>
  );
}
