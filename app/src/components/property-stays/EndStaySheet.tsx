import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryState } from '@/components/ui/QueryState';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useStatement } from '@/hooks/stays/useGuestStays';
import { useEndStay } from '@/hooks/stays/usePropertyStays';
import { formatRupiah } from '@/utils/money';

import type { StaySheetProps } from './types';

function OutstandingWork({ stayId }: { stayId: string }) {
  const { t } = useTranslation('propertyStays');
  return (
    <QueryState query={useStatement(stayId)} skeleton={<ListSkeleton rowCount={1} />} isInline>
      {({ openRequestCount: count, totalIdr }) => (
        <>
          {count > 0 && <Banner message={t('end.openRequests', { count })} />}
          <Card>
            <DetailRow label={t('end.charges')} value={formatRupiah(totalIdr)} isTotal />
          </Card>
        </>
      )}
    </QueryState>
  );
}

export function EndStaySheet({ stay, isOpen, onClose }: StaySheetProps) {
  const { t } = useTranslation('propertyStays');
  const ending = useEndStay(stay.id);
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('end.confirmTitle', { room: stay.room })}
      message={t('end.message')}
      confirmLabel={t('end.title')}
      isDestructive
      mutation={ending}
      onConfirm={() => ending.mutate(undefined, { onSuccess: onClose })}
    >
      <OutstandingWork stayId={stay.id} />
    </ConfirmSheet>
  );
}
