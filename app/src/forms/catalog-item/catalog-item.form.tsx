import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DescriptionField } from '@/components/form/DescriptionField';
import { FormScreen } from '@/components/form/FormScreen';
import { LocalizedTextField } from '@/components/form/LocalizedTextField';
import { RupiahField } from '@/components/form/RupiahField';
import { SelectField } from '@/components/form/SelectField';
import { SwitchField } from '@/components/form/SwitchField';
import { DIETARY_TAGS, FOOD_CATEGORIES } from '@/constants/catalog';
import { CATEGORIES, CATEGORY_ICONS } from '@/constants/service-requests';
import type { CatalogItem, ServiceCategory } from '@/services/queries/catalog';
import { formatNumber } from '@/utils/money';

import { EMPTY_LOCALIZED_TEXT } from '../localized-text.schema';
import {
  catalogItemSchema,
  type CatalogItemValues,
  type CatalogItemOutput,
} from './catalog-item.schema';
import { ItemPictureFields } from './ItemPictureFields';
import { ItemPreview } from './ItemPreview';
import { SectionField } from './SectionField';

interface CatalogItemFormProps {
  /** Absent for a new item, which starts in `initialCategory`. */
  item: CatalogItem | undefined;
  initialCategory: ServiceCategory;
  catalogItems: CatalogItem[];
  /** Set it once the item is deleted, so that leaving does not ask about unsaved input. */
  isDeleted: boolean;
  onSubmit: (values: CatalogItemOutput) => Promise<unknown>;
  children?: ReactNode;
}

function getDefaultValues(category: ServiceCategory, item?: CatalogItem): CatalogItemValues {
  return {
    name: item?.name ?? EMPTY_LOCALIZED_TEXT,
    priceIdr: item ? formatNumber(item.priceIdr) : '',
    category: item?.category ?? category,
    description: item?.description ?? EMPTY_LOCALIZED_TEXT,
    section: item?.section ?? EMPTY_LOCALIZED_TEXT,
    dietaryTags: item?.dietaryTags ?? [],
    photoUrl: item?.photo?.url ?? null,
    artwork: item?.artwork ?? null,
    icon: item?.icon ?? null,
    quickRequest: item?.quickRequest ?? false,
    isSoldOut: item?.available === false,
    hidden: item?.hidden ?? false,
  };
}

export function CatalogItemForm({
  item,
  initialCategory,
  catalogItems,
  isDeleted,
  onSubmit,
  children,
}: CatalogItemFormProps) {
  const { t } = useTranslation(['catalogEditor', 'catalog', 'requests', 'common']);
  const form = useForm({
    resolver: zodResolver(catalogItemSchema),
    defaultValues: getDefaultValues(initialCategory, item),
  });
  const { control } = form;
  const [category, dietaryTags] = useWatch({ control, name: ['category', 'dietaryTags'] });
  const isFood = FOOD_CATEGORIES.includes(category);

  return (
    <FormScreen
      form={form}
      title={t(item ? 'item.editTitle' : 'item.newTitle')}
      subtitle={t(`requests:categories.${category}`)}
      submitLabel={t('common:actions.save')}
      isDraftSaved={isDeleted}
      onSubmit={onSubmit}
    >
      <ItemPreview control={control} />
      <LocalizedTextField
        control={control}
        name="name"
        label={t('item.name')}
        hint={t('item.nameHint')}
      />
      <RupiahField
        control={control}
        name="priceIdr"
        label={t('item.price')}
        hint={t('item.priceHint')}
      />
      <SelectField
        control={control}
        name="category"
        label={t('item.category')}
        options={CATEGORIES.map((value) => ({
          value,
          label: t(`requests:categories.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
      />
      <DescriptionField control={control} name="description" />
      <SectionField
        control={control}
        siblings={catalogItems.filter((sibling) => sibling.category === category)}
      />
      {(isFood || dietaryTags.length > 0) && (
        <ChoiceField
          control={control}
          name="dietaryTags"
          label={t('item.dietaryTags')}
          options={DIETARY_TAGS.map((tag) => ({
            value: tag,
            label: t(`catalog:dietaryTags.${tag}`),
          }))}
          isMultiple
          isOptional
        />
      )}
      <ItemPictureFields control={control} isFood={isFood} />
      <SwitchField
        control={control}
        name="quickRequest"
        icon="bolt"
        label={t('item.quickRequest')}
        hint={t('item.quickRequestHint')}
      />
      {item && (
        <SwitchField
          control={control}
          name="isSoldOut"
          icon="block"
          label={t('catalog:soldOut')}
          hint={t('item.soldOutHint')}
        />
      )}
      <SwitchField
        control={control}
        name="hidden"
        icon="visibility-off"
        label={t('hidden')}
        hint={t('item.hiddenHint')}
      />
      {children}
    </FormScreen>
  );
}
