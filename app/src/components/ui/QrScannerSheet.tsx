import { YStack } from '@tamagui/stacks';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDevice } from '@/hooks/useDevice';
import type { PermissionStatus } from '@/services/device/types';

import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { Sheet } from './Sheet';

interface QrScannerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onScan: (text: string) => void;
  /** Says why the last code was not accepted. */
  errorMessage?: string | null;
}

function Scanner({ onScan }: Pick<QrScannerSheetProps, 'onScan'>) {
  const { t } = useTranslation('ui');
  const { qrScanner, links } = useDevice();
  const [permission, setPermission] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    void qrScanner.requestPermission().then(setPermission);
    // Android keeps the app running while the user grants the permission in Settings.
    return focusManager.subscribe(() => void qrScanner.getPermission().then(setPermission));
  }, [qrScanner]);

  if (permission === 'denied' || permission === 'blocked') {
    const action = {
      label: t('scanner.openSettings'),
      onPress: () => void links.openAppSettings(),
    };
    return (
      <EmptyState
        icon="no-photography"
        title={t('scanner.deniedTitle')}
        message={t('scanner.deniedMessage')}
        action={action}
      />
    );
  }
  return (
    <YStack aspectRatio={1} overflow="hidden" borderRadius="$card" backgroundColor="$scrim">
      {permission === 'granted' && (
        <qrScanner.ScannerView onScan={onScan} style={StyleSheet.absoluteFill} />
      )}
    </YStack>
  );
}

export function QrScannerSheet({ isOpen, onClose, onScan, errorMessage }: QrScannerSheetProps) {
  const { t } = useTranslation('ui');
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('scanner.title')}
      subtitle={t('scanner.hint')}
    >
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Scanner onScan={onScan} />
    </Sheet>
  );
}
