import { i18n } from '@/i18n';
import type { ChatThread } from '@/services/queries/chat-threads';

import { getMessageText, type Message } from './chat-messages';

function formatRoom(room: string): string {
  return i18n.t('room', { room });
}

export function getGuestName({ guestName }: ChatThread): string {
  return guestName || i18n.t('chat:deletedAccount');
}

export function getThreadTitle(thread: ChatThread): string {
  if (thread.ownSide === 'team') return getGuestName(thread);
  if (thread.kind === 'property' && thread.stay) return thread.stay.propertyName;
  return i18n.t('chat:support');
}

/** "Front desk · Room 12" for a guest, and where the guest is for the team. */
export function getThreadSubtitle({ kind, ownSide, stay, workplaceName }: ChatThread): string {
  if (kind === 'property' && stay) {
    const room = formatRoom(stay.room);
    return ownSide === 'team' ? room : `${i18n.t('chat:frontDesk')} · ${room}`;
  }
  if (ownSide === 'guest') return i18n.t('chat:supportHours');
  if (stay) return `${stay.propertyName}, ${stay.propertyArea} · ${formatRoom(stay.room)}`;
  return workplaceName ? i18n.t('chat:worksAt', { workplaceName }) : i18n.t('chat:noStay');
}

export function formatMessagePreview(message: Message): string {
  if (message.body) return getMessageText(message);
  if (message.photo) return i18n.t('chat:photo');
  return i18n.t(message.location ? 'chat:locationShared' : 'chat:erasedMessage');
}

export type ThreadSection = 'waiting' | 'answered' | 'closed';

export type ThreadListRow = { key: string } & (
  | { type: 'urgent'; thread: ChatThread }
  | { type: 'header'; section: ThreadSection }
  | { type: 'thread'; thread: ChatThread; isFirst: boolean; isLast: boolean }
);

function getSection({ urgent, waitingSince, isClosed }: ChatThread): ThreadSection | 'urgent' {
  if (urgent) return 'urgent';
  if (waitingSince) return 'waiting';
  return isClosed ? 'closed' : 'answered';
}

/** Adds the section headers to `threads`, which the server has ordered by section. */
export function buildThreadListRows(threads: ChatThread[]): ThreadListRow[] {
  const sections = threads.map(getSection);
  return threads.flatMap((thread, index): ThreadListRow[] => {
    const section = getSection(thread);
    if (section === 'urgent') return [{ type: 'urgent', key: thread.id, thread }];
    const isFirst = sections[index - 1] !== section;
    const isLast = sections[index + 1] !== section;
    const row: ThreadListRow = { type: 'thread', key: thread.id, thread, isFirst, isLast };
    return isFirst ? [{ type: 'header', key: section, section }, row] : [row];
  });
}
