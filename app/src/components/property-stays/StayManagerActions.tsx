import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { showToast } from '@/components/ui/Toast';
import { CheckoutTimeForm } from '@/forms/checkout-time/checkout-time.form';
import { RoomMoveForm } from '@/forms/room-move/room-move.form';
import { useSetCheckoutTime, useUpdateStay, type Stay } from '@/hooks/stays/usePropertyStays';
import { formatZonedTime } from '@/utils/dates';
import { getGuestName } from '@/utils/property-stays';

import { EndStaySheet } from './EndStaySheet';
import { RotateCodeSheet } from './RotateCodeSheet';

type SheetName = 'move' | 'checkout' | 'rotate' | 'end';

export function StayManagerActions({ stay }: { stay: Stay }) {
  const { t } = useTranslation('propertyStays');
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const update = useUpdateStay(stay.id);
  const checkoutChange = useSetCheckoutTime(stay.id);
  const hasEnded = stay.status === 'ended';

  const getSheetProps = (name: SheetName) => ({
    stay,
    isOpen: openSheet === name,
    onClose: () => setOpenSheet(null),
  });

  function finishAction(message: string) {
    setOpenSheet(null);
    showToast({ message });
  }

  return (
    <>
      <SectionHeader title={t('detail.manage')} />
      <ListGroup>
        <ListRow
          icon="more-time"
          title={t('checkout.title')}
          subtitle={t('checkout.hint', { time: formatZonedTime(stay.scheduledEndAt) })}
          onPress={() => setOpenSheet('checkout')}
        />
        {!hasEnded && [
          <ListRow
            key="move"
            icon="swap-horiz"
            title={t('move.title')}
            subtitle={t('move.hint')}
            onPress={() => setOpenSheet('move')}
          />,
          <ListRow
            key="rotate"
            icon="autorenew"
            title={t('rotate.title')}
            subtitle={t('rotate.hint')}
            onPress={() => setOpenSheet('rotate')}
          />,
          <ListRow
            key="end"
            icon="logout"
            tone="danger"
            title={t('end.title')}
            subtitle={t('end.hint')}
            onPress={() => setOpenSheet('end')}
          />,
        ]}
      </ListGroup>
      <RoomMoveForm
        // A new room starts the form afresh; merely closing the sheet keeps what was typed.
        key={stay.room}
        {...getSheetProps('move')}
        onSubmit={async (values) => {
          const { checkIn, checkOut } = stay;
          const guestName = getGuestName(stay);
          const { room } = await update.mutateAsync({ ...values, guestName, checkIn, checkOut });
          finishAction(t('move.done', { room }));
        }}
      />
      <CheckoutTimeForm
        {...getSheetProps('checkout')}
        onSubmit={async (values) => {
          const { scheduledEndAt } = await checkoutChange.mutateAsync(values);
          finishAction(t('checkout.done', { time: formatZonedTime(scheduledEndAt) }));
        }}
      />
      <RotateCodeSheet
        {...getSheetProps('rotate')}
        onRotated={({ code }) => finishAction(t('rotate.done', { code }))}
      />
      <EndStaySheet {...getSheetProps('end')} />
    </>
  );
}
