import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/TextField';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { Button } from '@/components/ui/Button';
import { QrScannerSheet } from '@/components/ui/QrScannerSheet';

import { invitationCodeSchema, parseInvitationLink } from './invitation.schema';

interface InvitationCodeFormProps {
  initialCode: string;
  onSubmit: (token: string) => void;
}

export function InvitationCodeForm({ initialCode, onSubmit }: InvitationCodeFormProps) {
  const { t } = useTranslation(['invitation', 'common']);
  const [scannerState, setScannerState] = useState<'closed' | 'open' | 'refused'>('closed');
  const form = useForm({
    resolver: zodResolver(invitationCodeSchema),
    defaultValues: { code: initialCode },
  });
  const { submitForm } = useFormSubmit({
    form,
    // People paste the whole link as well as the code.
    onSubmit: ({ code }) => onSubmit(parseInvitationLink(code) ?? code.replace(/\W+/g, '-')),
  });

  function handleScan(text: string) {
    const token = parseInvitationLink(text);
    setScannerState(token ? 'closed' : 'refused');
    if (token) onSubmit(token);
  }

  return (
    <>
      <TextField
        control={form.control}
        name="code"
        label={t('code')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button label={t('common:actions.continue')} onPress={submitForm} />
      <Button
        label={t('scan')}
        icon="qr-code-scanner"
        variant="tonal"
        onPress={() => setScannerState('open')}
      />
      <QrScannerSheet
        isOpen={scannerState !== 'closed'}
        onClose={() => setScannerState('closed')}
        onScan={handleScan}
        errorMessage={scannerState === 'refused' ? t('notAnInvitation') : null}
      />
    </>
  );
}
