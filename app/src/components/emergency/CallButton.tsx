import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useIsNarrowLayout } from '@/components/ui/useIsNarrowLayout';
import { usePhoneCall } from '@/components/ui/usePhoneCall';

export function CallButton({ name, phoneNumber }: { name: string; phoneNumber: string }) {
  const { t } = useTranslation(['emergency', 'common']);
  const callNumber = usePhoneCall();
  const isNarrow = useIsNarrowLayout();
  const accessibleName = t('call', { name });
  const onPress = () => callNumber(phoneNumber);

  if (isNarrow) {
    return (
      <IconButton variant="tonal" size="xl" icon="call" label={accessibleName} onPress={onPress} />
    );
  }
  return (
    <Button
      variant="tonal"
      size="medium"
      icon="call"
      label={t('common:actions.call')}
      aria-label={accessibleName}
      onPress={onPress}
    />
  );
}
