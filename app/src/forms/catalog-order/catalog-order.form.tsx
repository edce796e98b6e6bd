import { zodResolver } from '@hookform/resolvers/zod';
import { XStack } from '@tamagui/stacks';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/form/FormScreen';
import { RequestThumbnail } from '@/components/requests/RequestThumbnail';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { localizeText } from '@/i18n';
import type { CatalogItem } from '@/services/queries/catalog';

import { catalogOrderSchema, type CatalogOrderValues } from './catalog-order.schema';

interface CatalogOrderFormProps {
  items: CatalogItem[];
  onSubmit: (values: CatalogOrderValues) => Promise<unknown>;
}

export function CatalogOrderForm({ items, onSubmit }: CatalogOrderFormProps) {
  const { t } = useTranslation(['catalogEditor', 'common']);
  const form = useForm({
    resolver: zodResolver(catalogOrderSchema),
    defaultValues: { itemIds: items.map(({ id }) => id) },
  });
  const { field } = useController({ control: form.control, name: 'itemIds' });
  const itemById = new Map(items.map((item) => [item.id, item]));
  const orderedItems = field.value.flatMap((id) => itemById.get(id) ?? []);

  function moveItem(itemId: string, targetIndex: number) {
    const itemIds = orderedItems.map(({ id }) => id).filter((id) => id !== itemId);
    itemIds.splice(targetIndex, 0, itemId);
    field.onChange(itemIds);
  }

  return (
    <FormScreen
      form={form}
      title={t('order.title')}
      subtitle={t('order.hint')}
      submitLabel={t('common:actions.save')}
      onSubmit={onSubmit}
    >
      <ListGroup>
        {orderedItems.map((item, index) => {
          const name = localizeText(item.name);
          return (
            <ListRow
              key={item.id}
              leading={<RequestThumbnail category={item.category} item={item} />}
              title={name}
              subtitle={localizeText(item.section)}
              action={
                <XStack gap="$sm">
                  <IconButton
                    icon="arrow-upward"
                    variant="tonal"
                    label={t('order.moveUp', { name })}
                    disabled={index === 0}
                    onPress={() => moveItem(item.id, index - 1)}
                  />
                  <IconButton
                    icon="arrow-downward"
                    variant="tonal"
                    label={t('order.moveDown', { name })}
                    disabled={index === orderedItems.length - 1}
                    onPress={() => moveItem(item.id, index + 1)}
                  />
                </XStack>
              }
            />
          );
        })}
      </ListGroup>
    </FormScreen>
  );
}
