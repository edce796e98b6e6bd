import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface StayChatButtonProps {
  stayId: string;
  /** The accessible name. The default is the guest's. */
  label?: string;
}

/** Opens the chat between a stay's guests and its property. */
export function StayChatButton({ stayId, label }: StayChatButtonProps) {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useAppNavigation();
  return (
    <Button
      variant="tonal"
      size="medium"
      icon="chat-bubble"
      label={t('common:tabs.chat')}
      aria-label={label ?? t('chatWithFrontDesk')}
      onPress={() => navigation.navigate('ChatThread', { threadId: stayId })}
    />
  );
}
