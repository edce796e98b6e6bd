import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Overview } from '@/hooks/manage/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface SetupStep {
  key: keyof Overview['setup'];
  icon: IconName;
  open: () => void;
}

export function SetupChecklist({ setup }: Pick<Overview, 'setup'>) {
  const { t } = useTranslation('manage');
  const navigation = useAppNavigation();
  // A manager can run a small villa alone, so staff are not needed to finish.
  if (setup.hasCatalog && setup.hasStay && setup.hasContactDetails) return null;

  const steps: SetupStep[] = [
    {
      key: 'hasCatalog',
      icon: 'restaurant-menu',
      open: () => navigation.navigate('CatalogEditor'),
    },
    { key: 'hasContactDetails', icon: 'call', open: () => navigation.navigate('PropertySettings') },
    { key: 'hasColleague', icon: 'person-add', open: () => navigation.navigate('StaffAdmin') },
    { key: 'hasStay', icon: 'king-bed', open: () => navigation.navigate('StayForm', {}) },
  ];
  const doneCount = steps.filter(({ key }) => setup[key]).length;

  return (
    <ListGroup>
      <YStack paddingVertical="$md" gap="$md">
        <SectionHeader
          size="small"
          title={t('setup.title')}
          caption={t('setup.progress', { done: doneCount, total: steps.length })}
        />
        <ProgressBar fraction={doneCount / steps.length} />
      </YStack>
      {steps.map(({ key, icon, open }) =>
        setup[key] ? (
          <ListRow
            key={key}
            icon="check"
            tone="success"
            title={t(`setup.${key}.title`)}
            subtitle={t('setup.done')}
          />
        ) : (
          <ListRow
            key={key}
            icon={icon}
            title={t(`setup.${key}.title`)}
            subtitle={t(`setup.${key}.hint`)}
            onPress={open}
          />
        ),
      )}
    </ListGroup>
  );
}
