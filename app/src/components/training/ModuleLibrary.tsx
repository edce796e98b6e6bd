import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryState } from '@/components/ui/QueryState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import {
  usePublishedModules,
  useTrainingModules,
  type TrainingModule,
} from '@/hooks/training/useTraining';
import { localizeText } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ModuleGroups } from './ModuleGroups';

interface ProgressCardProps {
  modules: TrainingModule[];
  onSelect: (module: TrainingModule) => void;
}

function ProgressCard({ modules, onSelect }: ProgressCardProps) {
  const { t } = useTranslation('training');
  const nextModule = modules.find((module) => module.completedAt === null);
  const doneCount = modules.filter((module) => module.completedAt !== null).length;
  return (
    <Card
      backgroundColor="$activeRequestSurface"
      onPress={nextModule && (() => onSelect(nextModule))}
    >
      <XStack gap="$md" alignItems="center">
        <YStack flex={1} gap="$xxs">
          <Text variant="label" color="$activeRequestTextSecondary">
            {t('yourProgress')}
          </Text>
          <Text variant="title">{t('progress', { doneCount, totalCount: modules.length })}</Text>
          <Text variant="label" color="$activeRequestTextSecondary">
            {nextModule
              ? t('continueWith', { title: localizeText(nextModule.title) })
              : t('allCompleted')}
          </Text>
        </YStack>
        <Thumbnail artwork="scene-split-gate" size="lg" />
      </XStack>
      <ProgressBar
        fraction={doneCount / modules.length}
        color="$progressFill"
        trackColor="$progressTrack"
      />
    </Card>
  );
}

export function ModuleLibrary() {
  const { t } = useTranslation('training');
  const navigation = useAppNavigation();
  const modulesQuery = useTrainingModules();
  const modules = usePublishedModules();
  const openModule = (module: TrainingModule) =>
    navigation.navigate('TrainingModule', { moduleId: module.id });

  return (
    <QueryState query={modulesQuery}>
      {() => (
        <ScrollBody onRefresh={modulesQuery.refetch}>
          {modules.length > 0 ? (
            <ProgressCard modules={modules} onSelect={openModule} />
          ) : (
            <EmptyState
              icon="school"
              artwork="scene-split-gate"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          )}
          <ModuleGroups modules={modules} onSelect={openModule} />
        </ScrollBody>
      )}
    </QueryState>
  );
}
