import { useTranslation } from 'react-i18next';

import { CatalogView } from '@/components/catalog/CatalogView';
import { CurrentStayGate } from '@/components/stays/CurrentStayGate';
import type { ScreenProps } from '@/navigation/types';

export function CatalogScreen({ route }: ScreenProps<'Catalog'>) {
  const { t } = useTranslation('requests');
  const { category } = route.params;
  return (
    <CurrentStayGate title={t(`categories.${category}`)}>
      {(stay) => <CatalogView key={category} stay={stay} category={category} />}
    </CurrentStayGate>
  );
}
