import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QrScannerProps } from '@/services/device/types';

/** Takes the text of a QR code from the keyboard, in place of a camera. */
export function FakeScannerView({ onScan, style }: QrScannerProps): ReactElement {
  return (
    <View style={[styles.viewfinder, style]}>
      <input
        className="preview-input"
        aria-label="QR code text"
        placeholder="Paste the QR code's text, then Enter"
        onKeyDown={(event) => {
          if (event.key === 'Enter') onScan(event.currentTarget.value);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { justifyContent: 'center', padding: 24, backgroundColor: '#111818' },
});
