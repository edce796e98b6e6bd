import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatRupiah } from '@/utils/money';

import { ACTION_ICONS, getAgentActions, type AgentAction } from './agent-actions';
import { AgentActionSheets } from './AgentActionSheets';
import { BookingHistory } from './BookingHistory';
import { BookingScaffold, type BookingViewProps } from './BookingScaffold';

function describeInvoice(action: AgentAction): string | undefined {
  if (!('invoice' in action)) return undefined;
  return `${action.invoice.number} · ${formatRupiah(action.invoice.amountIdr)}`;
}

export function AgentBookingView({ booking, onRefresh }: BookingViewProps) {
  const { t } = useTranslation('bookingQueue');
  const navigation = useAppNavigation();
  const [openAction, setOpenAction] = useState<AgentAction | null>(null);
  const { mainAction, otherActions } = getAgentActions(booking);
  const { details, guestName } = booking;

  function startAction(action: AgentAction) {
    if (action.kind === 'edit' && details) navigation.navigate('EditBooking', { booking, details });
    else setOpenAction(action);
  }

  const footer = mainAction && (
    <ActionBar>
      <Button
        label={t(`actions.${mainAction.kind}`)}
        icon={ACTION_ICONS[mainAction.kind]}
        flex={1}
        onPress={() => startAction(mainAction)}
      />
    </ActionBar>
  );

  return (
    <BookingScaffold isAgent booking={booking} onRefresh={onRefresh} footer={footer}>
      {(guestName !== '' || otherActions.length > 0) && (
        <ListGroup>
          {guestName !== '' && (
            <ListRow
              icon="chat-bubble"
              title={t('actions.chat', { name: guestName })}
              onPress={() => navigation.navigate('ChatThread', { threadId: booking.userId })}
            />
          )}
          {otherActions.map((action) => (
            <ListRow
              key={`${action.kind} ${describeInvoice(action)}`}
              icon={ACTION_ICONS[action.kind]}
              tone={action.kind === 'cancel' || action.kind === 'reject' ? 'danger' : undefined}
              title={t(`actions.${action.kind}`)}
              subtitle={describeInvoice(action)}
              onPress={() => startAction(action)}
            />
          ))}
        </ListGroup>
      )}
      <BookingHistory events={booking.events} />
      <AgentActionSheets
        booking={booking}
        action={openAction}
        onClose={() => setOpenAction(null)}
      />
    </BookingScaffold>
  );
}
