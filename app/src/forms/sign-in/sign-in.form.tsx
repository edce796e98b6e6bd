import { zodResolver } from '@hookform/resolvers/zod';
import { YStack } from '@tamagui/stacks';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/auth/AccountFields';
import { FormError } from '@/components/form/FormError';
import { PasswordField } from '@/components/form/PasswordField';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { PressableScale } from '@/components/ui/PressableScale';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { getHitSlop, typography } from '@/theme';

import { signInSchema, type SignInValues } from './sign-in.schema';

interface SignInFormProps {
  onSubmit: (values: SignInValues) => Promise<unknown>;
  onForgotPassword: (email: string) => void;
}

export function SignInForm({ onSubmit, onForgotPassword }: SignInFormProps) {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const { submitForm, isSubmitting } = useFormSubmit({ form, onSubmit });

  return (
    <YStack gap="$lg">
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('fields.password')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
        labelAccessory={
          <PressableScale
            hitSlop={getHitSlop(typography.labelStrong.lineHeight)}
            onPress={() => onForgotPassword(form.getValues('email'))}
          >
            <Text variant="labelStrong" color="$accent">
              {t('reset.link')}
            </Text>
          </PressableScale>
        }
      />
      <FormError control={form.control} />
      <Button label={t('signIn')} isLoading={isSubmitting} onPress={submitForm} />
    </YStack>
  );
}
