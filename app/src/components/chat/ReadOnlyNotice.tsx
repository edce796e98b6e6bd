import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useProfile } from '@/hooks/account/useProfile';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function ReadOnlyNotice() {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const { id: threadId } = useProfile();
  return (
    <ActionBar notice={<Banner tone="neutral" icon="lock" message={t('readOnly')} />}>
      <Button
        flex={1}
        variant="outline"
        icon="support-agent"
        label={t('composer.placeholders.support')}
        onPress={() => navigation.replace('ChatThread', { threadId })}
      />
    </ActionBar>
  );
}
