import { Avatar } from '@/components/ui/Avatar';
import { IconDisc } from '@/components/ui/IconDisc';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { useGuestStays } from '@/hooks/stays/useGuestStays';
import type { ChatThread } from '@/services/queries/chat-threads';
import { getGuestName } from '@/utils/chat-threads';
import { getPropertyArtwork } from '@/utils/stays';

function PropertyPicture({ thread }: { thread: ChatThread }) {
  const stay = useGuestStays().data?.find(({ id }) => id === thread.id);
  return (
    <Thumbnail
      size="xs"
      url={stay?.property.photo?.thumbnailUrl}
      artwork={thread.stay && getPropertyArtwork(thread.stay.propertyType)}
    />
  );
}

/** Pictures the other party of the thread. */
export function ThreadAvatar({ thread }: { thread: ChatThread }) {
  if (thread.ownSide === 'team') {
    return <Avatar name={getGuestName(thread)} tone={thread.urgent ? 'danger' : 'accent'} />;
  }
  if (thread.kind === 'property') return <PropertyPicture thread={thread} />;
  return <IconDisc icon="support-agent" tone={thread.urgent ? 'danger' : 'primary'} />;
}
