import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import type { Partner } from '@/hooks/partners/usePartners';
import { formatDate } from '@/utils/dates';
import { formatDuration } from '@/utils/durations';
import { formatPhoneNumber } from '@/utils/phone-numbers';

export function PartnerFacts({ partner }: { partner: Partner }) {
  const { t } = useTranslation('partners');
  return (
    <Card>
      {partner.address ? <DetailRow label={t('detail.address')} value={partner.address} /> : null}
      {partner.phone ? (
        <DetailRow label={t('detail.phone')} value={formatPhoneNumber(partner.phone)} />
      ) : null}
      <DetailRow label={t('detail.sla')} value={formatDuration(partner.slaMinutes)} />
      <DetailRow label={t('detail.since')} value={formatDate(partner.createdAt)} />
    </Card>
  );
}
