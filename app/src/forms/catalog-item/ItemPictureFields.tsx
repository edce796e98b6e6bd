import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PicturePicker } from '@/components/catalog-editor/PicturePicker';
import { Field } from '@/components/form/Field';
import { PhotoField } from '@/components/form/PhotoField';
import { ITEM_ARTWORKS, ITEM_ICONS } from '@/constants/catalog';

import type { CatalogItemControl } from './catalog-item.schema';

interface ItemPictureFieldsProps {
  control: CatalogItemControl;
  isFood: boolean;
}

export function ItemPictureFields({ control, isFood }: ItemPictureFieldsProps) {
  const { t } = useTranslation(['catalogEditor', 'itemPictures']);
  const { field: artworkField } = useController({ control, name: 'artwork' });
  const { field: iconField } = useController({ control, name: 'icon' });
  return (
    <>
      <PhotoField control={control} name="photoUrl" label={t('item.photo')} isOptional />
      {(isFood || artworkField.value !== null) && (
        <Field label={t('item.illustration')} hint={t('item.illustrationHint')} isOptional>
          <PicturePicker
            options={ITEM_ARTWORKS.map((artwork) => ({
              value: artwork,
              label: t(`itemPictures:artworks.${artwork}`),
              thumbnail: { artwork, size: 'md' },
            }))}
            value={artworkField.value}
            onChange={artworkField.onChange}
          />
        </Field>
      )}
      <Field label={t('item.icon')} hint={t('item.iconHint')} isOptional>
        <PicturePicker
          options={ITEM_ICONS.map((icon) => ({
            value: icon,
            label: t(`itemPictures:icons.${icon}`),
            thumbnail: { icon },
          }))}
          value={iconField.value}
          onChange={iconField.onChange}
        />
      </Field>
    </>
  );
}
