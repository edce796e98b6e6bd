import { useTranslation } from 'react-i18next';

import { ModuleLibrary } from '@/components/training/ModuleLibrary';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';

export function LearnScreen() {
  const { t } = useTranslation(['training', 'common']);
  return (
    <Screen header={<TabHeader title={t('common:tabs.learn')} subtitle={t('subtitle')} />}>
      <ModuleLibrary />
    </Screen>
  );
}
