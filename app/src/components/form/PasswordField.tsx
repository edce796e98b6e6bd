import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import { TextField, type TextFieldProps } from './TextField';

export function PasswordField<Values extends FieldValues, Output>(
  fieldProps: TextFieldProps<Values, Output>,
) {
  const { t } = useTranslation('ui');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'visibility-off' : 'visibility'}
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          variant="plain"
          size="sm"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
