import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { OptionRow } from '@/components/ui/OptionRow';
import { QueryState } from '@/components/ui/QueryState';
import { ListGroupSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useTariffs } from '@/hooks/tariffs/useTariffs';
import { localizeText } from '@/i18n';
import { formatTariffPrice } from '@/utils/bookings';

import { CUSTOM_PRODUCT } from './booking.schema';
import type { BookingFieldGroupProps } from './field-group';

export function ProductChoice({ form, values: { type } }: BookingFieldGroupProps) {
  const { t } = useTranslation('travel');
  const query = useTariffs();
  const { field, fieldState } = useController({ control: form.control, name: 'tariffId' });

  return (
    <Field label={t(`products.${type}`)} errorMessage={fieldState.error?.message}>
      <QueryState query={query} skeleton={<ListGroupSkeleton />} isInline isCompact>
        {(tariffs) => (
          <ListGroup>
            {tariffs
              .filter((tariff) => tariff.type === type && tariff.active)
              .map((tariff) => (
                <OptionRow
                  key={tariff.id}
                  label={localizeText(tariff.name)}
                  description={field.value === tariff.id ? localizeText(tariff.description) : ''}
                  isSelected={field.value === tariff.id}
                  onPress={() => field.onChange(tariff.id)}
                >
                  <Text variant="labelStrong" color="$accent">
                    {formatTariffPrice(tariff)}
                  </Text>
                </OptionRow>
              ))}
            <OptionRow
              label={t('customProduct')}
              description={t('customProductHint')}
              isSelected={field.value === CUSTOM_PRODUCT}
              onPress={() => field.onChange(CUSTOM_PRODUCT)}
            />
          </ListGroup>
        )}
      </QueryState>
    </Field>
  );
}
