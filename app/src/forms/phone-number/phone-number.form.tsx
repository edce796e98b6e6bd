import { zodResolver } from '@hookform/resolvers/zod';
import { YStack } from '@tamagui/stacks';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhoneField } from '@/components/auth/AccountFields';
import { FormError } from '@/components/form/FormError';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { Button } from '@/components/ui/Button';

import { phoneNumberSchema, type PhoneNumberValues } from './phone-number.schema';

interface PhoneNumberFormProps {
  onSubmit: (values: PhoneNumberValues) => Promise<unknown>;
}

export function PhoneNumberForm({ onSubmit }: PhoneNumberFormProps) {
  const { t } = useTranslation('auth');
  const form = useForm({ resolver: zodResolver(phoneNumberSchema), defaultValues: { phone: '' } });
  const { submitForm, isSubmitting } = useFormSubmit({ form, onSubmit });

  return (
    <YStack gap="$lg">
      <PhoneField
        control={form.control}
        name="phone"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button label={t('code.send')} isLoading={isSubmitting} onPress={submitForm} />
    </YStack>
  );
}
