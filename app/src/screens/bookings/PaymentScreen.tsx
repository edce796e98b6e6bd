import { useTranslation } from 'react-i18next';

import { PaymentPageView } from '@/components/bookings/PaymentPageView';
import { PaymentResult } from '@/components/bookings/PaymentResult';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useStartPayment } from '@/hooks/bookings/useBookingMutations';
import { useBooking } from '@/hooks/bookings/useBookings';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';
import { getBookingStage, isPayableStage } from '@/utils/bookings';

/** The server's record of the invoice decides the result, never the web page's URL. */
export function PaymentScreen({ navigation, route }: ScreenProps<'Payment'>) {
  const { t } = useTranslation('bookings');
  const { bookingId, invoiceId, path } = route.params;
  const { data: booking, refetch } = useBooking(bookingId);
  const startPayment = useStartPayment(bookingId);
  const now = useNow();
  const invoice = booking?.invoices.find(({ id }) => id === invoiceId);
  const header = <StackHeader title={t('payment.title')} isModal />;

  if (!booking || !invoice || invoice.status === 'open') {
    return (
      <Screen header={header} offlineMessage={t('payment.offline')}>
        <PaymentPageView key={path} path={path} onPageLoad={() => void refetch()} />
      </Screen>
    );
  }

  function payAgain() {
    startPayment.mutate(undefined, {
      onSuccess: (link) => navigation.setParams({ invoiceId: link.invoiceId, path: link.path }),
    });
  }

  const footer = (
    <ActionBar notice={<ErrorBanner error={startPayment.error} />}>
      {isPayableStage(getBookingStage(booking, now)) ? (
        <Button
          label={t('payment.payAgain')}
          flex={1}
          isLoading={startPayment.isPending}
          onPress={payAgain}
        />
      ) : (
        <Button label={t('payment.viewBooking')} flex={1} onPress={() => navigation.goBack()} />
      )}
    </ActionBar>
  );
  return (
    <Screen header={header} footer={footer}>
      <PaymentResult booking={booking} invoice={invoice} />
    </Screen>
  );
}
