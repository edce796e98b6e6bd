import { isBefore } from 'date-fns/isBefore';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { insertEmailBreakPoints } from '@/utils/email-addresses';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useNow } from '@/hooks/useNow';
import type { Schema } from '@/services/api/types';
import { formatDay } from '@/utils/dates';

import { InvitationSheet } from './InvitationSheet';

export function InvitationRow({ invitation }: { invitation: Schema<'InvitationReply'> }) {
  const { t } = useTranslation(['team', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isExpired = isBefore(invitation.expiresAt, useNow());
  const role = t(`common:roles.${invitation.role}`);
  const validity = t('invitation.validUntil', { date: formatDay(invitation.expiresAt) });

  return (
    <>
      <ListRow
        title={insertEmailBreakPoints(invitation.email)}
        subtitle={isExpired ? role : `${role} · ${validity}`}
        icon="mail"
        trailing={isExpired && <Badge label={t('invitation.expired')} tone="warning" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <InvitationSheet invitation={invitation} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
