import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { BareInput } from './BareInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField(inputProps: SearchFieldProps) {
  const { t } = useTranslation(['ui', 'common']);
  return (
    <XStack
      minHeight="$touchTarget"
      paddingLeft="$lg"
      paddingRight="$xs"
      gap="$sm"
      alignItems="center"
      borderRadius="$pill"
      backgroundColor="$surface"
    >
      <Icon name="search" color="$textSecondary" />
      <BareInput
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          variant="plain"
          label={t('clear', { label: t('common:actions.search').toLowerCase() })}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </XStack>
  );
}
