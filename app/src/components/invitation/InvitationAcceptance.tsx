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
import { setIntent } from '@/stores/intent.store';

interface InvitationAcceptanceProps {
  token: string;
  invitation: InvitationPreview;
}

/** Offers the one way to accept that fits the session and the invited address. */
export function InvitationAcceptance({ token, invitation }: InvitationAcceptanceProps) {
  const { t } = useTranslation('invitation');
  const navigation = useAppNavigation();
  const profile = useOptionalProfile();
  const acceptance = useAcceptInvitation(token, invitation.propertyId);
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

  if (invitation.hasAccount) {
    return (
      <InvitationSignInForm
        onSubmit={(values) => acceptance.mutateAsync({ method: 'signIn', ...values })}
        onForgotPassword={() =>
          navigation.navigate('ForgotPassword', { email: invitation.email, returnUrl })
        }
      />
    );
  }

  return (
    <InvitationSignUpForm
      onSubmit={(values) => acceptance.mutateAsync({ method: 'signUp', ...values })}
    />
  );
}
