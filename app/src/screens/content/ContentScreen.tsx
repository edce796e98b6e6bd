import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TabHeader } from '@/components/ui/TabHeader';
import type { TabScreenProps } from '@/navigation/types';

export function ContentScreen({ navigation }: TabScreenProps<'Content'>) {
  const { t } = useTranslation(['content', 'providers', 'common', 'training', 'tariffs']);
  return (
    <Screen header={<TabHeader title={t('common:tabs.content')} subtitle={t('subtitle')} />}>
      <ScrollBody>
        <ListGroup>
          <ListRow
            icon="place"
            title={t('places')}
            subtitle={t('placesHint')}
            onPress={() => navigation.navigate('ManagePlaces')}
          />
          <ListRow
            icon="event"
            title={t('events')}
            subtitle={t('eventsHint')}
            onPress={() => navigation.navigate('ManageEvents')}
          />
          <ListRow
            icon="verified"
            title={t('providers:title')}
            subtitle={t('providers:summary')}
            onPress={() => navigation.navigate('Providers')}
          />
          <ListRow
            icon="school"
            title={t('training:title')}
            subtitle={t('training:editorHint')}
            onPress={() => navigation.navigate('ManageTraining')}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="sell"
            title={t('tariffs:title')}
            subtitle={t('tariffs:hint')}
            onPress={() => navigation.navigate('ManageTariffs')}
          />
          <ListRow
            icon="nights-stay"
            title={t('tariffs:closures.title')}
            subtitle={t('tariffs:closures.hint')}
            onPress={() => navigation.navigate('ManageClosures')}
          />
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}
