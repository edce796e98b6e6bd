import { YStack } from '@tamagui/stacks';
import QRCode from 'react-native-qrcode-svg';

import { size, usePalette } from '@/theme';

interface QrCodeProps {
  value: string;
  /** The accessible name. */
  label: string;
}

/** Dark on light in both themes, because some scanners do not read an inverted code. */
export function QrCode({ value, label }: QrCodeProps) {
  const palette = usePalette();
  return (
    <YStack
      accessible
      role="img"
      aria-label={label}
      alignSelf="center"
      padding="$xl"
      borderRadius="$card"
      backgroundColor="$qrBackground"
    >
      <QRCode
        value={value}
        size={size.qrCode}
        color={palette.qrForeground}
        backgroundColor={palette.qrBackground}
      />
    </YStack>
  );
}
