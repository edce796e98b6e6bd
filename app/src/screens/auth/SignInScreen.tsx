import { XStack, YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSwitch } from '@/components/auth/LanguageSwitch';
import { LogoMark } from '@/components/auth/LogoMark';
import { SignInNotice } from '@/components/auth/SignInNotice';
import { EmergencyButton } from '@/components/emergency/EmergencyButton';
import { Button } from '@/components/ui/Button';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { PhoneNumberForm } from '@/forms/phone-number/phone-number.form';
import type { PhoneNumberValues } from '@/forms/phone-number/phone-number.schema';
import { SignInForm } from '@/forms/sign-in/sign-in.form';
import { useIsPhoneSignInAvailable, useSendPhoneCode, useSignIn } from '@/hooks/auth/useAuth';
import type { ScreenProps } from '@/navigation/types';

const METHODS = ['email', 'phone'] as const;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation(['auth', 'common', 'invitation']);
  const [selectedMethod, setSelectedMethod] = useState<(typeof METHODS)[number]>('email');
  const isPhoneAvailable = useIsPhoneSignInAvailable();
  const method = isPhoneAvailable ? selectedMethod : 'email';
  const signIn = useSignIn();
  const sendPhoneCode = useSendPhoneCode();

  async function requestPhoneCode(values: PhoneNumberValues) {
    await sendPhoneCode.mutateAsync(values);
    navigation.navigate('PhoneCode', values);
  }

  return (
    <HeroScreen
      artwork="scene-split-gate"
      height="signIn"
      variant="sheet"
      leading={<LanguageSwitch />}
      trailing={<EmergencyButton />}
    >
      <XStack gap="$md" alignItems="center">
        <LogoMark />
        <YStack flex={1}>
          <Text role="heading" variant="display">
            {t('welcome')}
          </Text>
          <Text color="$textSecondary">{t('tagline')}</Text>
        </YStack>
      </XStack>
      <SignInNotice />
      {isPhoneAvailable && (
        <SegmentedControl
          options={METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
          value={method}
          onChange={setSelectedMethod}
        />
      )}
      {/* Both forms stay mounted, so that switching keeps what was typed. */}
      <YStack display={method === 'email' ? 'flex' : 'none'}>
        <SignInForm
          onSubmit={signIn.mutateAsync}
          onForgotPassword={(email) => navigation.navigate('ForgotPassword', { email })}
        />
      </YStack>
      <YStack display={method === 'phone' ? 'flex' : 'none'}>
        <PhoneNumberForm onSubmit={requestPhoneCode} />
      </YStack>
      <XStack columnGap="$lg" flexWrap="wrap" justifyContent="space-between">
        <Button
          label={t('signUp.title')}
          variant="text"
          size="medium"
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          label={t('invitation:entry')}
          variant="text"
          size="medium"
          onPress={() => navigation.navigate('Invitation')}
        />
      </XStack>
    </HeroScreen>
  );
}
