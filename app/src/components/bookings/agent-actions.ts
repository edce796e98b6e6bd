import type { IconName } from '@/components/ui/Icon';
import type { Booking, Invoice } from '@/services/queries/bookings';
import { isOpenBooking } from '@/utils/bookings';

export type InvoiceAction =
  | { kind: 'receipt' | 'lateReceipt' | 'refund'; invoice: Invoice }
  | { kind: 'reject'; invoice: Invoice };

export type AgentAction =
  | InvoiceAction
  | { kind: 'quote' | 'requote' | 'edit' | 'confirm' | 'changeProvider' | 'complete' | 'cancel' };

export const ACTION_ICONS: Record<AgentAction['kind'], IconName> = {
  quote: 'request-quote',
  requote: 'request-quote',
  edit: 'edit',
  confirm: 'event-available',
  changeProvider: 'swap-horiz',
  complete: 'check-circle',
  cancel: 'cancel',
  receipt: 'payments',
  lateReceipt: 'history',
  reject: 'money-off',
  refund: 'currency-exchange',
};

function listInvoiceActions(booking: Booking, invoice: Invoice): InvoiceAction[] {
  switch (invoice.status) {
    case 'open':
      return [{ kind: 'receipt', invoice }];
    case 'reported':
      return [
        { kind: isOpenBooking(booking) ? 'receipt' : 'lateReceipt', invoice },
        { kind: 'reject', invoice },
      ];
    case 'refund_due':
      return [{ kind: 'refund', invoice }];
    case 'paid':
    case 'refunded':
      return [];
    default:
      return [{ kind: 'lateReceipt', invoice }];
  }
}

function listStatusActions(booking: Booking): AgentAction[] {
  if (!isOpenBooking(booking)) return [];
  if (booking.status === 'confirmed') return [{ kind: 'complete' }, { kind: 'changeProvider' }];
  if (booking.status === 'requested') return [{ kind: 'quote' }, { kind: 'edit' }];
  if (booking.paymentStatus === 'paid' || booking.type === 'medical') return [{ kind: 'confirm' }];
  if (booking.isPaymentReported) return [];
  const confirmation: AgentAction[] = booking.quoteIdr === 0 ? [{ kind: 'confirm' }] : [];
  return [...confirmation, { kind: 'requote' }, { kind: 'edit' }];
}

/** True for the actions that the booking is waiting for, as opposed to those that are possible. */
function isAwaited(action: AgentAction): boolean {
  if (!('invoice' in action)) return ['quote', 'confirm', 'complete'].includes(action.kind);
  return action.kind === 'refund' || action.invoice.status === 'reported';
}

export function getAgentActions(booking: Booking): {
  mainAction: AgentAction | undefined;
  otherActions: AgentAction[];
} {
  const actions: AgentAction[] = [
    ...listStatusActions(booking),
    ...booking.invoices.flatMap((invoice) => listInvoiceActions(booking, invoice)),
    ...(isOpenBooking(booking) ? [{ kind: 'cancel' } as const] : []),
  ];
  const mainAction = actions.find(isAwaited);
  return { mainAction, otherActions: actions.filter((action) => action !== mainAction) };
}
