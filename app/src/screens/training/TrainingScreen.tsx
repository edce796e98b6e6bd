import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModuleLibrary } from '@/components/training/ModuleLibrary';
import { TeamProgress } from '@/components/training/TeamProgress';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackHeader } from '@/components/ui/StackHeader';
import type { ScreenProps } from '@/navigation/types';

const SECTIONS = ['modules', 'team'] as const;

export function TrainingScreen({ route }: ScreenProps<'Training'>) {
  const { t } = useTranslation('training');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('modules');
  const options = SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }));
  return (
    <Screen
      header={<StackHeader title={t('title')} subtitle={t('subtitle')} />}
      toolbar={<SegmentedControl options={options} value={section} onChange={setSection} />}
    >
      {section === 'team' ? (
        <TeamProgress propertyId={route.params.propertyId} />
      ) : (
        <ModuleLibrary />
      )}
    </Screen>
  );
}
