import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { ModuleRow } from '@/components/training/ModuleRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Criterion } from '@/hooks/compliance/useCompliance';
import { usePublishedModules } from '@/hooks/training/useTraining';
import { localizeText } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface CriterionSheetProps {
  criterion: Criterion;
  isOpen: boolean;
  onClose: () => void;
}

export function CriterionSheet({ criterion, isOpen, onClose }: CriterionSheetProps) {
  const { t } = useTranslation('compliance');
  const navigation = useAppNavigation();
  const modules = usePublishedModules(criterion.key);

  function openModule(moduleId: string) {
    onClose();
    navigation.navigate('TrainingModule', { moduleId });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={localizeText(criterion.name)}>
      <YStack gap="$xs">
        <SectionHeader size="small" title={t('whatGoodLooksLike')} />
        <Text>{localizeText(criterion.standard)}</Text>
      </YStack>
      <YStack gap="$xs">
        <SectionHeader size="small" title={t('howToImprove')} />
        <Text>{localizeText(criterion.guidance)}</Text>
      </YStack>
      {modules.length > 0 && (
        <ListGroup>
          {modules.map((module) => (
            <ModuleRow key={module.id} module={module} onPress={() => openModule(module.id)} />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
