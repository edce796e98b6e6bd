import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { IconButton } from './IconButton';

interface BackButtonProps {
  /** Shows a cross instead of an arrow. */
  isModal?: boolean;
  onPress?: () => void;
}

export function BackButton({ isModal = false, onPress }: BackButtonProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={isModal ? 'close' : 'arrow-back'}
      label={t(isModal ? 'actions.close' : 'actions.back')}
      onPress={onPress ?? navigation.goBack}
    />
  );
}
