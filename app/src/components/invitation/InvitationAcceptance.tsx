import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutButton } from '@/components/account/SignOutButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { InvitationSignInForm } from '@/forms/invitation/invitation-sign-in.form';
import { InvitationSignUpForm } from '@/forms/invitation/invitation-sign-up.form';
import { useOptionalProfile } from '@/hooks/account/useProfile';
import { useAcceptInvitation, type InvitationPreview } from '@/hooks/team/useInvitation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { hasErrorCode } from '@/services/api/errors';
import { setIntent } from '@/stores/intent.store';

interface InvitationAcceptanceProps {
  token: string;
  invitation: InvitationPreview;
}

/** Offers the way to accept that fits the session. */
export function InvitationAcceptance({ token, invitation }: InvitationAcceptanceProps) {
  const { t } = useTranslation('invitation');
  const navigation = useAppNavigation();
  const profile = useOptionalProfile();
  const acceptance = useAcceptInvitation(token, invitation.propertyId);
  const [signedOutMethod, setSignedOutMethod] = useState<'signUp' | 'signIn'>('signUp');
  const returnUrl = `/invitation/${token}`;

  if (profile?.email === invitation.email) {
    return (
      <>
        <ErrorBanner error={acceptance.error} />
        <Button
          label={t('accept')}
          isLoading={acceptance.isPending}
          onPress={() =>
            acceptance.mutate(
              { method: 'currentAccount' },
              { onSuccess: () => navigation.popTo('Tabs') },
            )
          }
        />
      </>
    );
  }

  if (profile) {
    return (
      <>
        <Banner message={t('otherAccount', { name: profile.name })} />
        <SignOutButton onSignedOut={() => setIntent({ type: 'link', url: returnUrl })} />
      </>
    );
  }

  // The lookup does not say whether the address has an account, since the inviter could read it.
  if (signedOutMethod === 'signIn') {
    return (
      <>
        {hasErrorCode(acceptance.error, 'email_taken') && <Banner message={t('accountExists')} />}
        <InvitationSignInForm
          onSubmit={(values) => acceptance.mutateAsync({ method: 'signIn', ...values })}
          onForgotPassword={() =>
            navigation.navigate('ForgotPassword', { email: invitation.email, returnUrl })
          }
        />
        <Button
          label={t('noAccount')}
          variant="text"
          onPress={() => setSignedOutMethod('signUp')}
        />
      </>
    );
  }

  function offerSignIn(error: unknown) {
    if (hasErrorCode(error, 'email_taken')) setSignedOutMethod('signIn');
  }

  return (
    <>
      <InvitationSignUpForm
        onSubmit={(values) =>
          acceptance.mutateAsync({ method: 'signUp', ...values }, { onError: offerSignIn })
        }
      />
      <Button label={t('hasAccount')} variant="text" onPress={() => setSignedOutMethod('signIn')} />
    </>
  );
}
