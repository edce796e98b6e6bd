import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/emergency/CallButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { ChatThread } from '@/services/queries/chat-threads';
import { getGuestName } from '@/utils/chat-threads';
import { formatDateRange } from '@/utils/dates';
import { formatPhoneNumber } from '@/utils/phone-numbers';

interface ThreadDetailsSheetProps {
  thread: ChatThread;
  isOpen: boolean;
  onClose: () => void;
}

export function ThreadDetailsSheet({ thread, isOpen, onClose }: ThreadDetailsSheetProps) {
  const { t } = useTranslation(['chat', 'common']);
  const { stay, guestPhone, guestLocale, workplaceName } = thread;
  const guestName = getGuestName(thread);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('details.title')}>
      <ListGroup>
        <ListRow
          icon="person"
          title={guestName}
          subtitle={[
            guestLocale && t(`common:languages.${guestLocale}`),
            guestPhone && formatPhoneNumber(guestPhone),
          ]
            .filter(Boolean)
            .join(' · ')}
          action={guestPhone && <CallButton name={guestName} phoneNumber={guestPhone} />}
        />
        {workplaceName ? <ListRow icon="badge" title={t('worksAt', { workplaceName })} /> : null}
        <ListRow
          icon="king-bed"
          title={stay ? t('common:room', { room: stay.room }) : t('noStay')}
          subtitle={stay && formatDateRange(stay.checkIn, stay.checkOut)}
        />
        {stay && thread.kind === 'support' && (
          <ListRow
            icon="holiday-village"
            title={stay.propertyName}
            subtitle={stay.propertyAddress || stay.propertyArea}
            action={
              stay.propertyPhone && (
                <CallButton name={stay.propertyName} phoneNumber={stay.propertyPhone} />
              )
            }
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
