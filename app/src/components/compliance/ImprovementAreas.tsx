import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { localizeText } from '@/i18n';
import type { Schema } from '@/services/api/types';

import { ScoreBar } from './ScoreBar';
import { TrainingLink } from './TrainingLink';

export function ImprovementAreas({ areas }: { areas: Schema<'ImprovementArea'>[] }) {
  const { t } = useTranslation('compliance');
  if (areas.length === 0) {
    return <Banner tone="success" icon="verified" message={t('reports.noAreas')} />;
  }
  return (
    <>
      <SectionHeader title={t('reports.areas')} />
      {areas.map((area) => (
        <Card key={area.criterion} paddingTop="$sm" gap="$sm">
          <ScoreBar label={localizeText(area.name)} score={area.score} band={area.band} />
          <Text variant="bodySmall" color="$textSecondary">
            {localizeText(area.guidance)}
          </Text>
          <XStack>
            <TrainingLink criterion={area.criterion} />
          </XStack>
        </Card>
      ))}
    </>
  );
}
