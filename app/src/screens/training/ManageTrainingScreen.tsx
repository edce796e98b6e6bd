import { useTranslation } from 'react-i18next';

import { ModuleGroups } from '@/components/training/ModuleGroups';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';
import { useTrainingModules, type TrainingModule } from '@/hooks/training/useTraining';
import type { ScreenProps } from '@/navigation/types';

export function ManageTrainingScreen({ navigation }: ScreenProps<'ManageTraining'>) {
  const { t } = useTranslation(['training', 'common']);
  const modulesQuery = useTrainingModules();
  const openEditor = (module?: TrainingModule) => navigation.navigate('EditModule', { module });

  const addAction = { label: t('common:actions.add'), onPress: () => openEditor() };
  const addButton = <IconButton icon="add" variant="primary" {...addAction} />;

  return (
    <Screen header={<StackHeader title={t('title')} trailing={addButton} />}>
      <QueryState query={modulesQuery}>
        {(modules) => (
          <ScrollBody onRefresh={modulesQuery.refetch}>
            {modules.length === 0 && (
              <EmptyState
                icon="school"
                artwork="scene-split-gate"
                title={t('emptyTitle')}
                message={t('editor.emptyMessage')}
                action={addAction}
              />
            )}
            <ModuleGroups modules={modules} onSelect={openEditor} />
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
