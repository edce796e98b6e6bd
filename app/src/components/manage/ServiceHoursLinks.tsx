import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { CATEGORIES, CATEGORY_ICONS } from '@/constants/service-requests';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ServiceCategory } from '@/services/queries/catalog';
import { findServiceHours } from '@/utils/catalog';

export function ServiceHoursLinks({ propertyId }: { propertyId: string }) {
  const { t } = useTranslation(['catalogEditor', 'catalog', 'requests']);
  const navigation = useAppNavigation();
  const catalog = useCatalog(propertyId, true).data;

  function describeHours(category: ServiceCategory) {
    const hours = findServiceHours(catalog, category);
    return hours ? t('hours.range', { ...hours }) : t('catalog:alwaysOpen');
  }

  return (
    <Field label={t('hours.title')}>
      <ListGroup>
        {CATEGORIES.map((category) => (
          <ListRow
            key={category}
            icon={CATEGORY_ICONS[category]}
            title={t(`requests:categories.${category}`)}
            subtitle={catalog && describeHours(category)}
            onPress={() => navigation.navigate('ServiceHours', { category })}
          />
        ))}
      </ListGroup>
    </Field>
  );
}
