import { YStack } from 'tamagui';

import { borderWidth } from '@/theme';

export function Divider() {
  return <YStack height={borderWidth.thin} backgroundColor="$divider" />;
}
