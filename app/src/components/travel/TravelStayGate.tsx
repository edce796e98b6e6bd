import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrentStayGate } from '@/components/stays/CurrentStayGate';
import { NoStayState } from '@/components/stays/NoStayState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useNow } from '@/hooks/useNow';
import type { GuestStay } from '@/services/queries/stays';
import { getStayStatus } from '@/utils/stays';

/** Travel is booked for a current or upcoming stay. */
export function TravelStayGate({ children }: { children: (stay: GuestStay) => ReactNode }) {
  const { t } = useTranslation('travel');
  const now = useNow();
  return (
    <CurrentStayGate title={t('title')}>
      {(stay) =>
        getStayStatus(stay, now) === 'ended' ? (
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
