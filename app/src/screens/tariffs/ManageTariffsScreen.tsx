import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditableRowList } from '@/components/tariffs/EditableRowList';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { BOOKING_TYPE_ICONS, TRAVEL_TYPES } from '@/constants/bookings';
import { useTariffs, useTransferZones, type TransferZone } from '@/hooks/tariffs/useTariffs';
import { localizeText } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import type { TravelType } from '@/services/queries/bookings';
import { formatTariffPrice } from '@/utils/bookings';
import { formatDistance } from '@/utils/geography';
import { formatPrice } from '@/utils/money';

export function ManageTariffsScreen({ navigation }: ScreenProps<'ManageTariffs'>) {
  const { t } = useTranslation(['tariffs', 'travel']);
  const [type, setType] = useState<TravelType>('transfer');
  const zones = useTransferZones();
  const tariffs = useTariffs();

  const addAction =
    type === 'transfer'
      ? { label: t('newZone'), onPress: () => navigation.navigate('EditTransferZone', {}) }
      : { label: t('newTariff'), onPress: () => navigation.navigate('EditTariff', { type }) };
  const emptyState: EmptyStateProps = {
    icon: BOOKING_TYPE_ICONS[type],
    artwork: 'scene-volcano',
    title: t('emptyTitle'),
    message: t('emptyMessage'),
    action: addAction,
  };

  function describeZone({ name, roadKm, carPriceIdr, vanPriceIdr }: TransferZone) {
    const [car, van] = [carPriceIdr, vanPriceIdr].map((priceIdr) =>
      priceIdr === null ? t('onRequest') : formatPrice(priceIdr),
    );
    return {
      title: `${name} · ${formatDistance(roadKm)}`,
      subtitle: t('zonePrices', { car, van }),
    };
  }

  const addButton = <IconButton icon="add" variant="primary" {...addAction} />;
  const toolbar = (
    <ChipRow>
      {TRAVEL_TYPES.map((value) => (
        <Chip
          key={value}
          label={t(`travel:products.${value}`)}
          icon={BOOKING_TYPE_ICONS[value]}
          isSelected={value === type}
          onPress={() => setType(value)}
        />
      ))}
    </ChipRow>
  );

  return (
    <Screen header={<StackHeader title={t('title')} trailing={addButton} />} toolbar={toolbar}>
      {type === 'transfer' ? (
        <EditableRowList
          query={zones}
          describeItem={describeZone}
          emptyState={emptyState}
          onEdit={(zone) => navigation.navigate('EditTransferZone', { zone })}
        />
      ) : (
        <EditableRowList
          query={tariffs}
          filterItem={(tariff) => tariff.type === type}
          describeItem={(tariff) => ({
            title: localizeText(tariff.name),
            subtitle: formatTariffPrice(tariff),
          })}
          emptyState={emptyState}
          onEdit={(tariff) => navigation.navigate('EditTariff', { type, tariff })}
        />
      )}
    </Screen>
  );
}
