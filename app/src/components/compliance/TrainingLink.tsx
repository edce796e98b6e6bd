import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { usePublishedModules } from '@/hooks/training/useTraining';
import { localizeText } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Opens the criterion's first module that the user has not completed. */
export function TrainingLink({ criterion }: { criterion: string }) {
  const { t } = useTranslation('training');
  const navigation = useAppNavigation();
  const modules = usePublishedModules(criterion);
  const module = modules.find(({ completedAt }) => completedAt === null) ?? modules[0];
  if (!module) return null;

  const label = t(`kinds.${module.kind}`);
  return (
    <Button
      label={label}
      aria-label={`${label}: ${localizeText(module.title)}`}
      variant="tonal"
      size="small"
      onPress={() => navigation.navigate('TrainingModule', { moduleId: module.id })}
    />
  );
}
