import { useTranslation } from 'react-i18next';

import { FormSkeleton } from '@/forms/FormSkeleton';
import { QueryFallbackScreen } from '@/components/ui/QueryFallbackScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { PropertySettingsForm } from '@/forms/property-settings/property-settings.form';
import { useMembership } from '@/hooks/account/useWorkspace';
import { usePropertySettings } from '@/hooks/manage/usePropertySettings';

export function PropertySettingsScreen() {
  const { t } = useTranslation('propertySettings');
  const { propertyId } = useMembership();
  const settingsQuery = usePropertySettings(propertyId);

  if (settingsQuery.data) {
    return <PropertySettingsForm propertyId={propertyId} settings={settingsQuery.data} />;
  }
  return (
    <QueryFallbackScreen
      header={<StackHeader title={t('title')} />}
      query={settingsQuery}
      skeleton={<FormSkeleton fieldCount={6} />}
    />
  );
}
