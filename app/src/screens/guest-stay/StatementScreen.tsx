import { useTranslation } from 'react-i18next';

import { CurrentStayGate } from '@/components/stays/CurrentStayGate';
import { StatementBody } from '@/components/stays/StatementBody';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function StatementScreen() {
  const { t } = useTranslation(['stay', 'common']);
  return (
    <CurrentStayGate title={t('statement.title')}>
      {(stay) => (
        <Screen
          header={
            <StackHeader
              title={t('statement.title')}
              subtitle={`${stay.property.name} · ${t('common:room', { room: stay.room })}`}
            />
          }
        >
          <StatementBody stayId={stay.id} />
        </Screen>
      )}
    </CurrentStayGate>
  );
}
