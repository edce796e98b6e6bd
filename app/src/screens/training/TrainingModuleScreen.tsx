import { useTranslation } from 'react-i18next';

import { GuideText } from '@/components/training/GuideText';
import { LessonPlayer } from '@/components/training/LessonPlayer';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconLabel } from '@/components/ui/IconLabel';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/components/ui/Toast';
import {
  useCompleteModule,
  useTrainingModules,
  type TrainingModule,
} from '@/hooks/training/useTraining';
import { localizeText } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { formatDate } from '@/utils/dates';
import { formatDuration } from '@/utils/durations';

export function TrainingModuleScreen({ route }: ScreenProps<'TrainingModule'>) {
  const { t } = useTranslation('training');
  const modulesQuery = useTrainingModules();
  const module = modulesQuery.data?.find(({ id }) => id === route.params.moduleId);
  const completion = useCompleteModule(route.params.moduleId);
  const completeModule = () => completion.mutate(undefined, { onError: showErrorToast });

  function renderModule({ url, completedAt, ...content }: TrainingModule) {
    const [title, body] = [localizeText(content.title), localizeText(content.body)];
    return (
      <>
        {url && <LessonPlayer url={url} title={title} onEnd={completeModule} />}
        <Card gap="$sm">
          <Text role="heading" variant="title">
            {title}
          </Text>
          {completedAt && (
            <IconLabel
              icon="check-circle"
              color="$success"
              variant="label"
              label={t('completedOn', { date: formatDate(completedAt) })}
            />
          )}
          <GuideText markdown={body} />
        </Card>
      </>
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={module ? t(`kinds.${module.kind}`) : t('title')}
          subtitle={module && formatDuration(module.durationMinutes)}
        />
      }
      footer={
        module?.completedAt === null && (
          <ActionBar>
            <Button
              label={t('markCompleted')}
              icon="check"
              flex={1}
              isLoading={completion.isPending}
              onPress={completeModule}
            />
          </ActionBar>
        )
      }
    >
      <QueryState query={modulesQuery} skeleton={<DetailSkeleton />}>
        {() => (
          <ScrollBody>
            {module ? (
              renderModule(module)
            ) : (
              <EmptyState
                icon="school"
                title={t('unavailableTitle')}
                message={t('unavailableMessage')}
              />
            )}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
