import { useTranslation } from 'react-i18next';

import { ServiceStandardLinks } from '@/components/compliance/ServiceStandardLinks';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useManageNavigation } from '@/navigation/useManageNavigation';

export function ManageLinks() {
  const { t } = useTranslation(['manage', 'analytics', 'team', 'propertySettings']);
  const { navigate } = useManageNavigation();

  return (
    <>
      <SectionHeader title={t('links.performance')} />
      <ListGroup>
        <ListRow
          icon="insights"
          title={t('analytics:title')}
          subtitle={t('links.analytics')}
          onPress={() => navigate('Analytics')}
        />
        <ListRow
          icon="reviews"
          title={t('followUps.title')}
          subtitle={t('links.followUps')}
          onPress={() => navigate('FollowUps')}
        />
      </ListGroup>
      <SectionHeader title={t('links.property')} />
      <ListGroup>
        <ListRow
          icon="restaurant-menu"
          title={t('links.catalogTitle')}
          subtitle={t('links.catalog')}
          onPress={() => navigate('CatalogEditor')}
        />
        <ListRow
          icon="groups"
          title={t('team:title')}
          subtitle={t('links.staff')}
          onPress={() => navigate('StaffAdmin')}
        />
        <ListRow
          icon="settings"
          title={t('propertySettings:title')}
          subtitle={t('links.settings')}
          onPress={() => navigate('PropertySettings')}
        />
      </ListGroup>
      <ServiceStandardLinks />
    </>
  );
}
