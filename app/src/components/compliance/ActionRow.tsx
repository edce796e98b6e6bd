import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/components/ui/Toast';
import {
  useCriteria,
  useSetActionDone,
  type ImprovementAction,
} from '@/hooks/compliance/useCompliance';
import { useNow } from '@/hooks/useNow';
import { localizeText } from '@/i18n';
import { formatDate, toPlainDate } from '@/utils/dates';

import { TrainingLink } from './TrainingLink';

interface ActionRowProps {
  propertyId: string;
  action: ImprovementAction;
  isReadOnly: boolean;
}

export function ActionRow({ propertyId, action, isReadOnly }: ActionRowProps) {
  const { t } = useTranslation('compliance');
  const criterion = useCriteria().data?.find(({ key }) => key === action.criterion);
  const setDone = useSetActionDone(propertyId, action.id);
  const today = toPlainDate(useNow());
  const isDone = setDone.isPending ? setDone.variables : action.doneAt !== null;
  const isOverdue = !isDone && action.dueDate < today;

  function describeState() {
    if (action.doneAt) {
      const values = { name: action.doneByName, date: formatDate(action.doneAt, 'd MMM') };
      return t(action.doneByName ? 'actions.doneBy' : 'actions.done', values);
    }
    return t(isOverdue ? 'actions.overdue' : 'actions.due', {
      criterion: criterion ? localizeText(criterion.name) : t('standard'),
      date: formatDate(action.dueDate, 'd MMM'),
    });
  }

  return (
    <XStack gap="$md" alignItems="center">
      <PressableScale
        role="checkbox"
        aria-checked={isDone}
        disabled={isReadOnly || setDone.isPending}
        scale="card"
        flex={1}
        onPress={() => setDone.mutate(!isDone, { onError: showErrorToast })}
      >
        <XStack minHeight="$listRow" paddingVertical="$md" gap="$md" alignItems="center">
          <Icon
            name={isDone ? 'check-circle' : 'radio-button-unchecked'}
            size="xl"
            color={isDone ? '$success' : '$textSecondary'}
          />
          <YStack flex={1} gap="$xxs">
            <Text variant="rowTitle">{action.text}</Text>
            <Text variant="label" color={isOverdue ? '$danger' : '$textSecondary'}>
              {describeState()}
            </Text>
          </YStack>
        </XStack>
      </PressableScale>
      {!isDone && <TrainingLink criterion={action.criterion} />}
    </XStack>
  );
}
