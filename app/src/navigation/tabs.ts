import type { IconName } from '@/components/ui/Icon';
import type { Role } from '@/stores/workspace.store';

export const TAB_APPEARANCES = {
  Home: { icon: 'home', labelKey: 'tabs.home' },
  Explore: { icon: 'explore', labelKey: 'tabs.explore' },
  Requests: { icon: 'receipt-long', labelKey: 'tabs.requests' },
  Chat: { icon: 'chat-bubble', labelKey: 'tabs.chat' },
  Queue: { icon: 'list-alt', labelKey: 'tabs.queue' },
  Stays: { icon: 'king-bed', labelKey: 'tabs.stays' },
  Learn: { icon: 'school', labelKey: 'tabs.learn' },
  Manage: { icon: 'dashboard', labelKey: 'tabs.manage' },
  Inbox: { icon: 'inbox', labelKey: 'tabs.inbox' },
  Bookings: { icon: 'confirmation-number', labelKey: 'tabs.bookings' },
  Content: { icon: 'article', labelKey: 'tabs.content' },
  Partners: { icon: 'holiday-village', labelKey: 'tabs.partners' },
  Account: { icon: 'person', labelKey: 'tabs.account' },
} as const satisfies Record<string, { icon: IconName; labelKey: string }>;

export type TabName = keyof typeof TAB_APPEARANCES;

export const TABS_BY_ROLE: Record<Role, TabName[]> = {
  guest: ['Home', 'Explore', 'Requests', 'Chat', 'Account'],
  staff: ['Queue', 'Chat', 'Stays', 'Learn', 'Account'],
  manager: ['Queue', 'Chat', 'Stays', 'Manage', 'Account'],
  agent: ['Inbox', 'Bookings', 'Content', 'Partners', 'Account'],
};
