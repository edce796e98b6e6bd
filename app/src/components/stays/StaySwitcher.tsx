import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useGuestStays } from '@/hooks/stays/useGuestStays';
import { useNow } from '@/hooks/useNow';
import { selectWorkspace } from '@/stores/workspace.store';
import { formatDateRange } from '@/utils/dates';
import { getStayStatus } from '@/utils/stays';

export function StaySwitcher({ currentStayId }: { currentStayId: string }) {
  const { t } = useTranslation(['stay', 'common']);
  const { data: stays = [] } = useGuestStays();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  if (stays.length < 2) return null;

  const options = stays.map((stay) => ({
    value: stay.id,
    label: `${stay.property.name} · ${t('common:room', { room: stay.room })}`,
    description: `${formatDateRange(stay.checkIn, stay.checkOut)} · ${t(`statuses.${getStayStatus(stay, now)}`)}`,
  }));

  return (
    <>
      <Button
        label={t('switchStay')}
        icon="swap-horiz"
        variant="surface"
        size="compact"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('yourStays')}
        options={options}
        value={currentStayId}
        onSelect={(stayId) => selectWorkspace({ type: 'guest', stayId })}
      />
    </>
  );
}
