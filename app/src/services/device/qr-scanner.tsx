import { Camera, CameraView, type BarcodeScanningResult } from 'expo-camera';
import { useRef, type ReactElement } from 'react';

import { createPermissionAdapter } from './permissions';
import type { QrScannerAdapter, QrScannerProps } from './types';

function ScannerView({ onScan, style }: QrScannerProps): ReactElement {
  const lastText = useRef<string>(null);

  // The camera reports the same code on every frame while it stays in view.
  function handleBarcode({ data }: BarcodeScanningResult): void {
    if (data === lastText.current) return;
    lastText.current = data;
    onScan(data);
  }

  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={handleBarcode}
    />
  );
}

export const qrScanner: QrScannerAdapter = {
  ...createPermissionAdapter(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync,
  ),
  ScannerView,
};
