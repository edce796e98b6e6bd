import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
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
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteCatalogItem(item.id);

  function deleteItem() {
    deletion.mutate(undefined, {
      onSuccess() {
        setIsConfirming(false);
        onDeleted();
      },
    });
  }

  return (
    <>
      <Button
        label={t('item.delete')}
        icon="delete"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('item.deleteTitle', { name: localizeText(item.name) })}
        message={t('item.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={deleteItem}
      />
    </>
  );
}
