import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NameField, OneTimeCodeField } from '@/components/auth/AccountFields';
import { AuthIntroduction } from '@/components/auth/AuthIntroduction';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { FormScreen } from '@/components/form/FormScreen';
import { hasErrorCode } from '@/services/api/errors';

import { phoneCodeSchema, type PhoneCodeValues } from './phone-code.schema';

interface PhoneCodeFormProps {
  phone: string;
  onSubmit: (values: PhoneCodeValues) => Promise<unknown>;
  onResend: () => Promise<unknown>;
}

export function PhoneCodeForm({ phone, onSubmit, onResend }: PhoneCodeFormProps) {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(phoneCodeSchema),
    defaultValues: { code: '', name: null },
  });
  const isNewUser = useWatch({ control: form.control, name: 'name' }) !== null;

  async function submitCode(values: PhoneCodeValues) {
    try {
      await onSubmit(values);
    } catch (error) {
      if (!hasErrorCode(error, 'name_required')) throw error;
      form.setValue('name', '');
    }
  }

  return (
    <FormScreen
      form={form}
      title={t('phoneCode.title')}
      submitLabel={t(isNewUser ? 'signUp.submit' : 'signIn')}
      isDraftSaved
      onSubmit={submitCode}
    >
      <AuthIntroduction
        icon="sms"
        heading={t('phoneCode.heading')}
        message={t('phoneCode.introduction', { phone })}
      />
      <OneTimeCodeField control={form.control} name="code" />
      {isNewUser && (
        <NameField control={form.control} name="name" hint={t('phoneCode.nameHint')} autoFocus />
      )}
      <ResendCodeButton onResend={onResend} />
    </FormScreen>
  );
}
