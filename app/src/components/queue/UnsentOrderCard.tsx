import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ManualOrder } from '@/services/outbox/commands/create-manual-request';
import { removeEntry } from '@/services/outbox/outbox';
import type { OutboxEntry } from '@/services/outbox/types';

import { QueueCardSummary } from './QueueCardSummary';

/** A manual request that is still in the outbox. */
export function UnsentOrderCard({ entry }: { entry: OutboxEntry<ManualOrder> }) {
  const { t } = useTranslation(['requests', 'common']);
  const navigation = useAppNavigation();
  const { clientId, payload, refusal } = entry;
  const isPending = entry.status === 'pending';

  return (
    <Card>
      <QueueCardSummary
        room={payload.recipient.room}
        guestName={payload.recipient.guestName}
        content={payload}
      />
      {!isPending && <Banner tone="danger" message={refusal?.message ?? t('unsent.stale')} />}
      <XStack gap="$lg" alignItems="center">
        <XStack flex={1}>
          {isPending ? (
            <Badge tone="warning" icon="schedule" label={t('common:sending')} />
          ) : (
            <Badge tone="danger" icon="error" label={t('common:notSent')} />
          )}
        </XStack>
        <ConfirmButton
          label={t('common:actions.remove')}
          variant="dangerText"
          size="small"
          sheet={{
            title: t('unsent.removeTitle'),
            message: t('unsent.removeMessage'),
            confirmLabel: t('unsent.remove'),
            isDestructive: true,
          }}
          onConfirm={() => void removeEntry(clientId)}
        />
        {!isPending && (
          <Button
            label={t('common:actions.edit')}
            size="small"
            onPress={() => navigation.navigate('ManualRequest', { unsentClientId: clientId })}
          />
        )}
      </XStack>
    </Card>
  );
}
