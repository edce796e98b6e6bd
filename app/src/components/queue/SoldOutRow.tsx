import { useTranslation } from 'react-i18next';

import { RequestThumbnail } from '@/components/requests/RequestThumbnail';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showErrorToast } from '@/components/ui/Toast';
import { useSetItemAvailability } from '@/hooks/catalog/useItemAvailability';
import { localizeText } from '@/i18n';
import type { CatalogItem } from '@/services/queries/catalog';
import { formatPrice } from '@/utils/money';

export function SoldOutRow({ item }: { item: CatalogItem }) {
  const { t } = useTranslation('queue');
  const setAvailability = useSetItemAvailability(item.id);
  const isSoldOut = !(setAvailability.isPending ? setAvailability.variables : item.available);

  return (
    <Card paddingVertical="$none">
      <SwitchRow
        title={localizeText(item.name)}
        subtitle={isSoldOut ? t('soldOut.title') : formatPrice(item.priceIdr)}
        leading={<RequestThumbnail category={item.category} item={item} isDimmed={isSoldOut} />}
        value={isSoldOut}
        onChange={(value) => void setAvailability.mutateAsync(!value).catch(showErrorToast)}
      />
    </Card>
  );
}
