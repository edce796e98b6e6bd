import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { RequestThumbnail } from '@/components/requests/RequestThumbnail';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { MAX_QUANTITY } from '@/constants/service-requests';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { localizeText } from '@/i18n';
import type { Catalog, ServiceCategory } from '@/services/queries/catalog';
import type { RequestLine } from '@/services/queries/service-requests';
import { buildRequestLine, searchItems } from '@/utils/catalog';
import { formatPrice } from '@/utils/money';

import type { ManualRequestOutput, ManualRequestValues } from './manual-request.schema';

interface ItemsFieldProps {
  control: Control<ManualRequestValues, unknown, ManualRequestOutput>;
  propertyId: string;
  category: ServiceCategory;
}

export function ItemsField({ control, propertyId, category }: ItemsFieldProps) {
  const { t } = useTranslation(['manualRequest', 'queue', 'requests', 'common']);
  const { field } = useController({ control, name: 'items' });
  const catalogQuery = useCatalog(propertyId);
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const lines = field.value;

  function findLine(itemId: string) {
    return lines.find((line) => line.itemId === itemId);
  }

  function saveLine(changedLine: RequestLine) {
    const nextLines = findLine(changedLine.itemId)
      ? lines.map((line) => (line.itemId === changedLine.itemId ? changedLine : line))
      : [...lines, changedLine];
    field.onChange(nextLines.filter(({ qty }) => qty > 0));
  }

  function renderLine(line: RequestLine, isSoldOut = false) {
    const name = localizeText(line.name);
    return (
      <ListRow
        key={line.itemId}
        title={name}
        subtitle={formatPrice(line.priceIdr)}
        leading={<RequestThumbnail category={category} item={line} isDimmed={isSoldOut} />}
        action={
          isSoldOut ? (
            <Badge icon="block" label={t('queue:soldOut.title')} />
          ) : (
            <Stepper
              label={name}
              value={line.qty}
              max={MAX_QUANTITY}
              onChange={(qty) => saveLine({ ...line, qty })}
            />
          )
        }
      />
    );
  }

  function renderCatalog(catalog: Catalog) {
    const categoryItems = catalog.items.filter((item) => item.category === category);
    const items = searchItems(categoryItems, searchText);
    if (items.length === 0) return <Banner tone="info" message={t('noItems')} />;
    return (
      <ListGroup>
        {items.map((item) =>
          renderLine(buildRequestLine(item, findLine(item.id)?.qty ?? 0), !item.available),
        )}
      </ListGroup>
    );
  }

  return (
    <Field label={t('items')} isOptional>
      {lines.length > 0 && <ListGroup>{lines.map((line) => renderLine(line))}</ListGroup>}
      <Button
        label={t('addItems')}
        icon="add"
        variant="surface"
        size="medium"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t(`requests:categories.${category}`)}
        footer={<Button label={t('common:actions.done')} onPress={() => setIsOpen(false)} />}
      >
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('queue:soldOut.search')}
        />
        <QueryState query={catalogQuery} isInline>
          {renderCatalog}
        </QueryState>
      </Sheet>
    </Field>
  );
}
