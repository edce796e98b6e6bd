import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { IconLabel } from '@/components/ui/IconLabel';
import { ListRow } from '@/components/ui/ListRow';
import type { TrainingModule } from '@/hooks/training/useTraining';
import { localizeText } from '@/i18n';
import { formatDuration } from '@/utils/durations';

export function ModuleRow({ module, onPress }: { module: TrainingModule; onPress: () => void }) {
  const { t } = useTranslation('training');
  return (
    <ListRow
      icon={module.kind === 'video' ? 'play-arrow' : 'menu-book'}
      title={localizeText(module.title)}
      onPress={onPress}
    >
      <XStack gap="$md" alignItems="center" flexWrap="wrap">
        <IconLabel
          icon="schedule"
          label={`${t(`kinds.${module.kind}`)} · ${formatDuration(module.durationMinutes)}`}
        />
        {module.completedAt && (
          <IconLabel icon="check-circle" color="$success" label={t('completed')} />
        )}
        {!module.published && <Badge label={t('editor.draft')} tone="warning" />}
      </XStack>
    </ListRow>
  );
}
