import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface DiscardGuardProps {
  isDirty: boolean;
  /** A submit handler may leave the screen without the question. */
  isSubmittingRef?: RefObject<boolean>;
}

/** Asks before a screen with unsaved input is left. */
export function DiscardGuard({ isDirty, isSubmittingRef }: DiscardGuardProps) {
  const { t } = useTranslation('ui');
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isSubmittingRef?.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={discardChanges}
    />
  );
}
