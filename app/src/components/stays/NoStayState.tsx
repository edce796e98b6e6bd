import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function NoStayState() {
  const { t } = useTranslation('stay');
  const navigation = useAppNavigation();
  return (
    <ScrollBody>
      <EmptyState
        artwork="scene-villa"
        icon="vpn-key"
        title={t('noStayTitle')}
        message={t('noStayMessage')}
        action={{ label: t('join.title'), onPress: () => navigation.navigate('JoinStay') }}
      />
    </ScrollBody>
  );
}
