import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showToast } from '@/components/ui/Toast';
import { useRotateStayCode } from '@/hooks/stays/usePropertyStays';

import type { StaySheetProps } from './types';

export function RotateCodeSheet({ stay, isOpen, onClose }: StaySheetProps) {
  const { t } = useTranslation('propertyStays');
  const rotation = useRotateStayCode(stay.id);

  function rotateCode() {
    rotation.mutate(undefined, {
      onSuccess({ code }) {
        onClose();
        showToast({ type: 'success', message: t('rotate.done', { code }) });
      },
    });
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('rotate.title')}
      message={t('rotate.message', { code: stay.code })}
      confirmLabel={t('rotate.confirm')}
      isLoading={rotation.isPending}
      error={rotation.error}
      onConfirm={rotateCode}
    />
  );
}
