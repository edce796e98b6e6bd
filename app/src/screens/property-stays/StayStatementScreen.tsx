import { useTranslation } from 'react-i18next';

import { StatementBody } from '@/components/stays/StatementBody';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useStay } from '@/hooks/stays/usePropertyStays';
import type { ScreenProps } from '@/navigation/types';
import { getGuestName } from '@/utils/property-stays';

export function StayStatementScreen({ route }: ScreenProps<'StayStatement'>) {
  const { t } = useTranslation(['stay', 'common']);
  const { stayId } = route.params;
  const stay = useStay(stayId).data;
  const subtitle = stay && `${t('common:room', { room: stay.room })} · ${getGuestName(stay)}`;
  return (
    <Screen header={<StackHeader title={t('statement.title')} subtitle={subtitle} />}>
      <StatementBody stayId={stayId} />
    </Screen>
  );
}
