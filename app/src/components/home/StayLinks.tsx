import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { GuestStay } from '@/services/queries/stays';

export function StayLinks({ stay }: { stay: GuestStay }) {
  const { t } = useTranslation('stay');
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="menu-book"
        title={t('guide.title')}
        subtitle={t('guide.summary')}
        onPress={() => navigation.navigate('StayGuide')}
      />
      <ListRow
        icon="receipt"
        title={t('statement.title')}
        subtitle={t('statement.summary')}
        onPress={() => navigation.navigate('Statement')}
      />
      <ListRow
        icon="group"
        title={t('members.title')}
        subtitle={t('members.summary', { count: stay.members.length })}
        onPress={() => navigation.navigate('StayMembers')}
      />
      <ListRow
        icon="add-home"
        title={t('join.another')}
        onPress={() => navigation.navigate('JoinStay')}
      />
    </ListGroup>
  );
}
