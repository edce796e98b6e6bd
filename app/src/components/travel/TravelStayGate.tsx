import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrentStayGate, NoStayState } from '@/components/stays/CurrentStayGate';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { GuestStay } from '@/services/queries/stays';

/** Travel is booked for a current or upcoming stay. */
export function TravelStayGate({ children }: { children: (stay: GuestStay) => ReactNode }) {
  const { t } = useTranslation('travel');
  return (
    <CurrentStayGate title={t('title')}>
      {(stay) =>
        stay.status === 'ended' ? (
          <Screen header={<StackHeader title={t('title')} />}>
            <NoStayState />
          </Screen>
        ) : (
          children(stay)
        )
      }
    </CurrentStayGate>
  );
}
