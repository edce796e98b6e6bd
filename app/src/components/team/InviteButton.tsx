import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { TeamScope } from '@/services/queries/teams';

export function InviteButton({ scope }: { scope: TeamScope }) {
  const { t } = useTranslation('team');
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('invite')}
      icon="person-add"
      variant="surface"
      size="compact"
      onPress={() => navigation.navigate('InviteMember', { scope })}
    />
  );
}
