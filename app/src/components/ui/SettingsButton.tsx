import { useTranslation } from 'react-i18next';

import { useDevice } from '@/hooks/useDevice';

import { Button } from './Button';

/** The action of a banner about a refused permission. It opens the phone's settings for the app. */
export function SettingsButton() {
  const { t } = useTranslation('ui');
  const { links } = useDevice();
  return (
    <Button
      label={t('settings')}
      variant="text"
      size="small"
      onPress={() => void links.openAppSettings()}
    />
  );
}
