import { YStack } from '@tamagui/stacks';

import { borderWidth } from '@/theme';

export function Divider() {
  return <YStack height={borderWidth.thin} backgroundColor="$divider" />;
}
