import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { LANGUAGES } from '@/i18n';
import { setLanguage } from '@/stores/preferences.store';
import { getHitSlop, size } from '@/theme';

const SEGMENT_HEIGHT = 32;

export function LanguageSwitch() {
  const { t, i18n } = useTranslation(['auth', 'common']);
  return (
    <XStack
      role="radiogroup"
      aria-label={t('language')}
      padding="$xs"
      borderRadius="$pill"
      backgroundColor="$surface"
    >
      {LANGUAGES.map((language) => {
        const isSelected = language === i18n.language;
        return (
          <PressableScale
            key={language}
            role="radio"
            aria-label={t(`common:languages.${language}`)}
            aria-checked={isSelected}
            hitSlop={getHitSlop(SEGMENT_HEIGHT)}
            onPress={() => setLanguage(language)}
          >
            <YStack
              minWidth={size.controlCompact}
              minHeight={SEGMENT_HEIGHT}
              alignItems="center"
              justifyContent="center"
              borderRadius="$pill"
              backgroundColor={isSelected ? '$primary' : '$transparent'}
            >
              <Text variant="labelStrong" color={isSelected ? '$onPrimary' : '$textSecondary'}>
                {language.toUpperCase()}
              </Text>
            </YStack>
          </PressableScale>
        );
      })}
    </XStack>
  );
}
