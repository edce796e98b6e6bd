import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { useDeleteCatalogItem } from '@/hooks/catalog/useCatalogEditor';
import { localizeText } from '@/i18n';
import type { CatalogItem } from '@/services/queries/catalog';

export function DeleteItemButton({
  item,
  onDeleted,
}: {
  item: CatalogItem;
  onDeleted: () => void;
}) {
  const { t } = useTranslation(['catalogEditor', 'common']);
  const deletion = useDeleteCatalogItem(item.id);

  function deleteItem(closeSheet: () => void) {
    deletion.mutate(undefined, {
      onSuccess() {
        closeSheet();
        onDeleted();
      },
    });
  }

  return (
    <ConfirmButton
      label={t('item.delete')}
      icon="delete"
      variant="dangerText"
      sheet={{
        title: t('item.deleteTitle', { name: localizeText(item.name) }),
        message: t('item.deleteMessage'),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      }}
      mutation={deletion}
      onConfirm={deleteItem}
    />
  );
}
