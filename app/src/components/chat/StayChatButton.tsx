import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

/** Opens the guest's chat with the property of `stayId`. */
export function StayChatButton({ stayId }: { stayId: string }) {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useNavigation();
  return (
    <Button
      variant="tonal"
      size="medium"
      icon="chat-bubble"
      label={t('common:tabs.chat')}
      aria-label={t('chatWithFrontDesk')}
      onPress={() => navigation.navigate('ChatThread', { threadId: stayId })}
    />
  );
}
