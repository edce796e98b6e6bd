import { useTranslation } from 'react-i18next';

import { ListGroupSkeleton } from '@/components/ui/Skeleton';
import { EditableCatalogGate } from '@/components/catalog-editor/EditableCatalogGate';
import { useReturnAfterSave } from '@/components/form/useReturnAfterSave';
import { CatalogOrderForm } from '@/forms/catalog-order/catalog-order.form';
import { useMembership } from '@/hooks/account/useWorkspace';
import { useReorderCatalog } from '@/hooks/catalog/useCatalogEditor';
import type { ScreenProps } from '@/navigation/types';

export function CatalogOrderScreen({ route }: ScreenProps<'CatalogOrder'>) {
  const { t } = useTranslation('catalogEditor');
  const reordering = useReorderCatalog(useMembership().propertyId);
  const returnAfterSave = useReturnAfterSave();
  return (
    <EditableCatalogGate title={t('order.title')} skeleton={<ListGroupSkeleton rowCount={8} />}>
      {({ items }) => (
        <CatalogOrderForm
          items={items.filter(({ category }) => category === route.params.category)}
          onSubmit={async ({ itemIds }) => {
            await reordering.mutateAsync(itemIds);
            returnAfterSave();
          }}
        />
      )}
    </EditableCatalogGate>
  );
}
