import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useMedicalProviders } from '@/hooks/providers/useProviders';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function EmergencyButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // Cached ahead of need, since the emergency may come when there is no connection.
  useMedicalProviders();
  return (
    <Button
      variant="dangerSurface"
      size="compact"
      icon="emergency"
      label={t('emergency')}
      onPress={() => navigation.navigate('EmergencyHelp')}
    />
  );
}
