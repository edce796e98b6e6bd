import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconLabel } from '@/components/ui/IconLabel';
import { Text } from '@/components/ui/Text';
import type { Consultation, ConsultationStatus } from '@/hooks/consultations/useConsultations';
import type { Tone } from '@/theme';
import { formatDateTime } from '@/utils/dates';

import { ConsultationActions } from './ConsultationActions';

const STATUS_BADGES: Record<ConsultationStatus, { tone: Tone; icon: IconName }> = {
  requested: { tone: 'info', icon: 'hourglass-top' },
  scheduled: { tone: 'accent', icon: 'event-available' },
  done: { tone: 'success', icon: 'check-circle' },
  cancelled: { tone: 'neutral', icon: 'block' },
};

interface ConsultationCardProps {
  consultation: Consultation;
  isAgent: boolean;
}

export function ConsultationCard({ consultation, isAgent }: ConsultationCardProps) {
  const { t } = useTranslation('consultations');
  const { status, agentName, propertyName, requesterName, note } = consultation;
  const counterpart = isAgent
    ? [propertyName, requesterName].filter(Boolean).join(' · ')
    : agentName && t('withAgent', { name: agentName });

  return (
    <Card gap="$sm">
      <XStack gap="$md" alignItems="flex-start">
        <Text variant="rowTitle" flex={1}>
          {consultation.topic}
        </Text>
        <Badge label={t(`statuses.${status}`)} {...STATUS_BADGES[status]} />
      </XStack>
      <IconLabel
        icon="event"
        variant="label"
        label={formatDateTime(consultation.scheduledAt ?? consultation.requestedSlot)}
      />
      {counterpart ? <IconLabel icon="person" variant="label" label={counterpart} /> : null}
      {note ? <Banner tone="accent" icon="sticky-note-2" message={note} /> : null}
      {(status === 'requested' || status === 'scheduled') && (
        // A recycled list cell must not keep another consultation's open sheet.
        <ConsultationActions key={consultation.id} consultation={consultation} isAgent={isAgent} />
      )}
    </Card>
  );
}
