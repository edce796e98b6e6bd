import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showErrorToast } from '@/components/ui/Toast';
import { useSyncProfile, useUpdateProfile } from '@/hooks/account/useAccountMutations';
import { useProfile } from '@/hooks/account/useProfile';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { useDevice } from '@/hooks/useDevice';
import { getLanguage, LANGUAGES, type Language } from '@/i18n';
import {
  APPEARANCES,
  setAppearance,
  setLanguage,
  usePreferencesStore,
} from '@/stores/preferences.store';

import { SettingRow } from './SettingRow';

const APPEARANCE_ICONS = {
  system: 'brightness-auto',
  light: 'light-mode',
  dark: 'dark-mode',
} as const;

function PermissionBanner() {
  const { t } = useTranslation('account');
  const { links } = useDevice();
  const { status, requestPermission } = useNotificationPermission();
  if (status !== 'denied' && status !== 'blocked') return null;

  const allowNotifications = () =>
    status === 'blocked' ? void links.openAppSettings() : requestPermission();
  return (
    <Banner
      icon="notifications-off"
      message={t('push.notAllowed')}
      action={
        <Button label={t('push.allow')} variant="text" size="small" onPress={allowNotifications} />
      }
    />
  );
}

export function SettingsGroup() {
  const { t } = useTranslation(['account', 'common']);
  const { pushEnabled } = useProfile();
  const appearance = usePreferencesStore((state) => state.appearance);
  const updateProfile = useUpdateProfile();
  const syncProfile = useSyncProfile();

  function changeLanguage(language: Language) {
    setLanguage(language);
    // When offline, the server learns the language at the next connect.
    syncProfile.mutate();
  }

  function changePushEnabled(isEnabled: boolean) {
    updateProfile.mutate({ pushEnabled: isEnabled }, { onError: showErrorToast });
  }

  return (
    <>
      <ListGroup>
        <SettingRow
          icon="translate"
          title={t('language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`common:languages.${value}`) }))}
          value={getLanguage()}
          onSelect={changeLanguage}
        />
        <SettingRow
          icon="contrast"
          title={t('appearance.title')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`appearance.${value}`),
            icon: APPEARANCE_ICONS[value],
          }))}
          value={appearance}
          onSelect={setAppearance}
        />
        <SwitchRow
          icon="notifications-active"
          title={t('push.title')}
          subtitle={t('push.hint')}
          value={
            updateProfile.isPending ? Boolean(updateProfile.variables.pushEnabled) : pushEnabled
          }
          disabled={updateProfile.isPending}
          onChange={changePushEnabled}
        />
      </ListGroup>
      {pushEnabled && <PermissionBanner />}
    </>
  );
}
