import { YStack } from '@tamagui/stacks';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LocalizedTextField } from '@/components/form/LocalizedTextField';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { localizeText } from '@/i18n';
import type { CatalogItem } from '@/services/queries/catalog';

import type { CatalogItemControl } from './catalog-item.schema';

interface SectionFieldProps {
  control: CatalogItemControl;
  /** The category's items, whose sections are offered so that none is retyped differently. */
  siblings: CatalogItem[];
}

export function SectionField({ control, siblings }: SectionFieldProps) {
  const { t } = useTranslation('catalogEditor');
  const { field } = useController({ control, name: 'section' });
  const sectionByLabel = new Map(siblings.map(({ section }) => [localizeText(section), section]));
  sectionByLabel.delete('');
  return (
    <YStack gap="$sm">
      <LocalizedTextField control={control} name="section" label={t('item.section')} isOptional />
      {sectionByLabel.size > 0 && (
        <ChipRow>
          {[...sectionByLabel].map(([label, section]) => (
            <Chip
              key={label}
              label={label}
              isSelected={label === localizeText(field.value)}
              onPress={() => field.onChange(section)}
            />
          ))}
        </ChipRow>
      )}
    </YStack>
  );
}
