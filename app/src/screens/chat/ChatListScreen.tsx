import { GuestChatList } from '@/components/chat/GuestChatList';
import { PropertyChatList } from '@/components/chat/PropertyChatList';
import { useWorkspace } from '@/hooks/account/useWorkspace';

export function ChatListScreen() {
  return useWorkspace().role === 'guest' ? <GuestChatList /> : <PropertyChatList />;
}
