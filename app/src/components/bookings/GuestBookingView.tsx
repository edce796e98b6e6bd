import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { IconLabel } from '@/components/ui/IconLabel';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useStartPayment } from '@/hooks/bookings/useBookingMutations';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatBookingTitle, getBookingStage, isPayableStage } from '@/utils/bookings';
import { formatRupiah } from '@/utils/money';
import { isRateable } from '@/utils/service-requests';

import { BookingScaffold, type BookingViewProps } from './BookingScaffold';
import { BookingTimeline } from './BookingTimeline';
import { CancelBookingButton } from './CancelBookingButton';

export function GuestBookingView({ booking, onRefresh }: BookingViewProps) {
  const { t } = useTranslation(['bookings', 'travel']);
  const navigation = useAppNavigation();
  const now = useNow();
  const startPayment = useStartPayment(booking.id);
  const { id: bookingId, status, ratingStars } = booking;
  const isCancellable = status === 'requested' || status === 'quoted';

  function openPaymentPage() {
    startPayment.mutate(undefined, {
      onSuccess: ({ invoiceId, path }) =>
        navigation.navigate('Payment', { bookingId, invoiceId, path }),
    });
  }

  function openRating() {
    navigation.navigate('RateService', { bookingId, title: formatBookingTitle(booking) });
  }

  function renderFooter() {
    if (isPayableStage(getBookingStage(booking, now))) {
      return (
        <ActionBar
          title={formatRupiah(booking.quoteIdr ?? 0)}
          caption={t('travel:quote.priced')}
          notice={<ErrorBanner error={startPayment.error} />}
        >
          <Button
            label={t('payment.payNow')}
            isLoading={startPayment.isPending}
            onPress={openPaymentPage}
          />
        </ActionBar>
      );
    }
    if (!isRateable(booking, now)) return null;
    return (
      <ActionBar>
        <Button label={t('rate')} icon="star" flex={1} onPress={openRating} />
      </ActionBar>
    );
  }

  return (
    <BookingScaffold booking={booking} onRefresh={onRefresh} footer={renderFooter()}>
      <BookingTimeline booking={booking} />
      <ListGroup>
        {ratingStars !== null && (
          <ListRow icon="star" tone="warning" title={t('rated', { count: ratingStars })} />
        )}
        <ListRow
          icon="support-agent"
          title={t('support.title')}
          subtitle={t('support.subtitle')}
          onPress={() => navigation.navigate('ChatThread', { threadId: booking.userId })}
        />
      </ListGroup>
      {status === 'confirmed' && <IconLabel icon="info" label={t('terms.afterConfirmation')} />}
      {isCancellable && (
        <>
          <IconLabel icon="verified-user" label={t('terms.beforeConfirmation')} />
          <CancelBookingButton bookingId={bookingId} />
        </>
      )}
    </BookingScaffold>
  );
}
