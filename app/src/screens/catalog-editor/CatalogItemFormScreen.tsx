import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSkeleton } from '@/forms/FormSkeleton';
import { DeleteItemButton } from '@/components/catalog-editor/DeleteItemButton';
import { EditableCatalogGate } from '@/components/catalog-editor/EditableCatalogGate';
import { showToast } from '@/components/ui/Toast';
import { CatalogItemForm } from '@/forms/catalog-item/catalog-item.form';
import type { CatalogItemOutput } from '@/forms/catalog-item/catalog-item.schema';
import { useMembership } from '@/hooks/account/useWorkspace';
import { useSaveCatalogItem } from '@/hooks/catalog/useCatalogEditor';
import { useSetItemAvailability } from '@/hooks/catalog/useItemAvailability';
import type { ScreenProps } from '@/navigation/types';
import type { Catalog } from '@/services/queries/catalog';

type Props = ScreenProps<'CatalogItemForm'>;

function ItemEditor({ route, navigation, catalog }: Props & { catalog: Catalog }) {
  const { t } = useTranslation();
  const { category, itemId } = route.params;
  // The item as it was opened: a later change by a colleague must not count as this form's edit.
  const [item] = useState(() => catalog.items.find(({ id }) => id === itemId));
  const [isDeleted, setIsDeleted] = useState(false);
  const saving = useSaveCatalogItem(useMembership().propertyId, item);
  const availabilityChange = useSetItemAvailability(itemId ?? '');

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  async function saveItem({ isSoldOut, ...draft }: CatalogItemOutput) {
    await saving.mutateAsync(draft);
    const available = !isSoldOut;
    if (item && available !== item.available) await availabilityChange.mutateAsync(available);
    showToast({ message: t('saved') });
    navigation.popTo('CatalogEditor', { category: draft.category });
  }

  return (
    <CatalogItemForm
      item={item}
      initialCategory={category}
      catalogItems={catalog.items}
      isDeleted={isDeleted}
      onSubmit={saveItem}
    >
      {item && <DeleteItemButton item={item} onDeleted={() => setIsDeleted(true)} />}
    </CatalogItemForm>
  );
}

export function CatalogItemFormScreen(props: Props) {
  const { t } = useTranslation('catalogEditor');
  return (
    <EditableCatalogGate
      title={t(props.route.params.itemId ? 'item.editTitle' : 'item.newTitle')}
      skeleton={<FormSkeleton fieldCount={6} />}
    >
      {(catalog) => <ItemEditor {...props} catalog={catalog} />}
    </EditableCatalogGate>
  );
}
