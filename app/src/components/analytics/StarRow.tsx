import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';

const STAR_VALUES = [1, 2, 3, 4, 5];

export function StarRow({ stars }: { stars: number }) {
  const { t } = useTranslation('requests');
  return (
    <XStack accessible role="img" aria-label={t('rating.stars', { count: stars })}>
      {STAR_VALUES.map((value) => (
        <Icon
          key={value}
          name={value <= stars ? 'star' : 'star-border'}
          size="md"
          color="$warningGraphic"
        />
      ))}
    </XStack>
  );
}
