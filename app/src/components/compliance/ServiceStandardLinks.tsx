import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useMembership } from '@/hooks/account/useWorkspace';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** The manager's way in, on the Manage tab. */
export function ServiceStandardLinks() {
  const { t } = useTranslation(['compliance', 'training', 'consultations']);
  const { navigate } = useAppNavigation();
  const { propertyId, propertyName } = useMembership();
  return (
    <>
      <SectionHeader title={t('standard')} />
      <ListGroup>
        <ListRow
          icon="verified"
          title={t('title')}
          subtitle={t('hint')}
          onPress={() => navigate('Compliance', { propertyId, propertyName })}
        />
        <ListRow
          icon="school"
          title={t('training:title')}
          subtitle={t('training:hint')}
          onPress={() => navigate('Training', { propertyId })}
        />
        <ListRow
          icon="forum"
          title={t('consultations:title')}
          subtitle={t('consultations:hint')}
          onPress={() => navigate('Consultations', { propertyId })}
        />
      </ListGroup>
    </>
  );
}
