import { useTranslation } from 'react-i18next';

import { FormSkeleton } from '@/forms/FormSkeleton';
import { EditableCatalogGate } from '@/components/catalog-editor/EditableCatalogGate';
import { useReturnAfterSave } from '@/components/form/useReturnAfterSave';
import { ServiceHoursForm } from '@/forms/service-hours/service-hours.form';
import { useMembership } from '@/hooks/account/useWorkspace';
import { useSaveServiceHours } from '@/hooks/catalog/useCatalogEditor';
import type { ScreenProps } from '@/navigation/types';
import { findServiceHours } from '@/utils/catalog';

export function ServiceHoursScreen({ route }: ScreenProps<'ServiceHours'>) {
  const { t } = useTranslation('catalogEditor');
  const { category } = route.params;
  const saving = useSaveServiceHours(useMembership().propertyId, category);
  const returnAfterSave = useReturnAfterSave();
  return (
    <EditableCatalogGate title={t('hours.title')} skeleton={<FormSkeleton fieldCount={2} />}>
      {(catalog) => (
        <ServiceHoursForm
          category={category}
          hours={findServiceHours(catalog, category)}
          onSubmit={async (hours) => {
            await saving.mutateAsync(hours);
            returnAfterSave();
          }}
        />
      )}
    </EditableCatalogGate>
  );
}
