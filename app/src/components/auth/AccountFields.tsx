import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { CodeInput } from '@/components/ui/CodeInput';
import { MIN_PASSWORD_LENGTH } from '@/forms/account-fields.schema';

type AccountFieldProps<Values extends FieldValues> = Omit<
  TextFieldProps<Values, Values>,
  'label'
> & { label?: string };

export function NameField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const { t } = useTranslation('auth');
  return (
    <TextField
      label={t('fields.name')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const { t } = useTranslation('auth');
  return (
    <TextField
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const { t } = useTranslation('auth');
  return (
    <TextField
      label={t('fields.phone')}
      hint={t('fields.phoneHint')}
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: AccountFieldProps<Values>) {
  const { t } = useTranslation('auth');
  return (
    <PasswordField
      label={t('fields.password')}
      hint={t('fields.passwordHint', { length: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      returnKeyType="done"
      {...props}
    />
  );
}

export function OneTimeCodeField<Values extends FieldValues>({
  control,
  name,
}: Pick<AccountFieldProps<Values>, 'control' | 'name'>) {
  const { t } = useTranslation('auth');
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={t('fields.code')} errorMessage={fieldState.error?.message}>
      <CodeInput
        label={t('fields.code')}
        value={field.value}
        onChangeText={field.onChange}
        hasError={fieldState.invalid}
        isNumeric
        autoFocus
      />
    </Field>
  );
}
