import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Returns the function that ends an editor: it shows "Saved" and goes to the previous screen. */
export function useReturnAfterSave(): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return () => {
    showToast({ message: t('saved') });
    navigation.goBack();
  };
}
