import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CatalogItemCard } from '@/components/catalog/CatalogItemCard';
import { Field } from '@/components/form/Field';
import { localizeText } from '@/i18n';
import { parseRupiah } from '@/utils/money';

import type { CatalogItemControl } from './catalog-item.schema';

export function ItemPreview({ control }: { control: CatalogItemControl }) {
  const { t } = useTranslation('catalogEditor');
  const values = useWatch({ control, compute: (formValues) => formValues });
  const { name, photoUrl } = values;
  const placeholderName = t('item.newTitle');
  return (
    <Field label={t('item.preview')}>
      <CatalogItemCard
        quantity={0}
        item={{
          ...values,
          id: '',
          propertyId: '',
          name: localizeText(name) ? name : { en: placeholderName, id: placeholderName },
          priceIdr: parseRupiah(values.priceIdr) ?? 0,
          photo: photoUrl ? { id: '', url: photoUrl, thumbnailUrl: photoUrl } : null,
          available: !values.isSoldOut,
        }}
      />
    </Field>
  );
}
