import { fireEvent, render, screen } from '@testing-library/react-native';

import { qrScanner } from '../qr-scanner';

jest.mock('expo-camera', () => ({ Camera: {}, CameraView: 'CameraView' }));

it('reports a code once while it stays in view', () => {
  const onScan = jest.fn();
  render(<qrScanner.ScannerView onScan={onScan} />);

  for (const data of ['first', 'first', 'second']) {
    fireEvent(screen.root, 'barcodeScanned', { data });
  }

  expect(onScan.mock.calls).toEqual([['first'], ['second']]);
});
