import { useChatBadgeCount, useInboxBadgeCount } from '@/hooks/chat/useThreads';
import { ChatListScreen } from '@/screens/chat/ChatListScreen';
import { ChatThreadScreen } from '@/screens/chat/ChatThreadScreen';
import { InboxScreen } from '@/screens/chat/InboxScreen';
import { SavedRepliesScreen } from '@/screens/chat/SavedRepliesScreen';
import { EmergencyHelpScreen } from '@/screens/emergency/EmergencyHelpScreen';
import type { WorkspaceSelection } from '@/stores/workspace.store';

import type { FeatureRoutes, NotificationResolver } from '../types';

declare module '../types' {
  interface RouteParams {
    /** `threadId` is a stay's id for its property chat, or a user's id for their support chat. */
    ChatThread: { threadId: string; isUrgent?: boolean };
    SavedReplies: { propertyId?: string };
    EmergencyHelp: undefined;
  }
}

/** Only a notification for staff names a property. */
function createThreadResolver(otherWorkspace?: WorkspaceSelection): NotificationResolver {
  return (getValue) => {
    const propertyId = getValue('propertyId');
    return {
      name: 'ChatThread',
      params: { threadId: getValue('threadId') },
      workspace: propertyId ? { type: 'property', propertyId } : otherWorkspace,
    };
  };
}

export const chatRoutes: FeatureRoutes = {
  tabs: {
    Chat: { component: ChatListScreen, useBadgeCount: useChatBadgeCount },
    Inbox: { component: InboxScreen, useBadgeCount: useInboxBadgeCount },
  },
  screens: { ChatThread: ChatThreadScreen, SavedReplies: SavedRepliesScreen },
  publicScreens: { EmergencyHelp: EmergencyHelpScreen },
  notifications: {
    chat_message: createThreadResolver(),
    chat_unanswered: createThreadResolver({ type: 'agent' }),
    chat_urgent: createThreadResolver({ type: 'agent' }),
  },
};
