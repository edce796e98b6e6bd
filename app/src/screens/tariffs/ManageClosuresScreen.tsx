import { useTranslation } from 'react-i18next';

import { EditableRowList } from '@/components/tariffs/EditableRowList';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useServiceClosures, type ServiceClosure } from '@/hooks/tariffs/useServiceClosures';
import { localizeText } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { formatDateRange, formatTime, formatZonedTime } from '@/utils/dates';

function describeClosure({ name, startAt, endAt }: ServiceClosure) {
  const hours = `${formatTime(startAt)}–${formatZonedTime(endAt)}`;
  return { title: localizeText(name), subtitle: `${formatDateRange(startAt, endAt)} · ${hours}` };
}

export function ManageClosuresScreen({ navigation }: ScreenProps<'ManageClosures'>) {
  const { t } = useTranslation('tariffs');
  const query = useServiceClosures();
  const addAction = {
    label: t('closures.new'),
    onPress: () => navigation.navigate('EditClosure', {}),
  };
  const addButton = <IconButton icon="add" variant="primary" {...addAction} />;

  return (
    <Screen header={<StackHeader title={t('closures.title')} trailing={addButton} />}>
      <EditableRowList
        query={query}
        describeItem={describeClosure}
        emptyState={{
          icon: 'nights-stay',
          artwork: 'scene-nyepi',
          title: t('closures.emptyTitle'),
          message: t('closures.emptyMessage'),
          action: addAction,
        }}
        onEdit={(closure) => navigation.navigate('EditClosure', { closure })}
      />
    </Screen>
  );
}
