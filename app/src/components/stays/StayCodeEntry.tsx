import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CodeInput } from '@/components/ui/CodeInput';
import { IconLabel } from '@/components/ui/IconLabel';
import { QrScannerSheet } from '@/components/ui/QrScannerSheet';
import { Text } from '@/components/ui/Text';
import type { JoinFlow } from '@/hooks/stays/useJoinFlow';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { parseStayCode } from '@/utils/stays';

export function StayCodeEntry({ flow }: { flow: JoinFlow }) {
  const { t } = useTranslation('stay');
  const [scannerState, setScannerState] = useState<'closed' | 'open' | 'unrecognized'>('closed');
  useAnnouncement(flow.errorMessage);

  function handleScan(text: string) {
    const scannedCode = parseStayCode(text);
    setScannerState(scannedCode ? 'closed' : 'unrecognized');
    if (scannedCode) flow.submitCode(scannedCode);
  }

  return (
    <>
      <YStack gap="$sm">
        <Text role="heading" variant="display">
          {t('join.title')}
        </Text>
        <Text color="$textSecondary">{t('join.message')}</Text>
      </YStack>
      <YStack flexGrow={1} gap="$md">
        <CodeInput
          label={t('join.code')}
          value={flow.code}
          onChangeText={flow.changeCode}
          onSubmitEditing={() => flow.submitCode()}
          hasError={Boolean(flow.errorMessage)}
        />
        {flow.errorMessage ? (
          <YStack role="alert" aria-live="polite" gap="$xxs">
            <IconLabel icon="error" variant="rowTitle" color="$danger" label={flow.errorMessage} />
            {flow.isCodeInvalid && (
              <YStack paddingLeft="$xl">
                <Text variant="label" color="$textSecondary">
                  {t('join.invalidHint')}
                </Text>
              </YStack>
            )}
          </YStack>
        ) : null}
      </YStack>
      <YStack gap="$md">
        <Button label={t('join.find')} isLoading={flow.isLookingUp} onPress={flow.submitCode} />
        <Button
          label={t('join.scan')}
          icon="qr-code-2"
          variant="outline"
          onPress={() => setScannerState('open')}
        />
      </YStack>
      <QrScannerSheet
        isOpen={scannerState !== 'closed'}
        onClose={() => setScannerState('closed')}
        onScan={handleScan}
        errorMessage={scannerState === 'unrecognized' ? t('join.notStayCode') : null}
      />
    </>
  );
}
