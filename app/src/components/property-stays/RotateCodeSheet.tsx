import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useRotateStayCode, type Stay } from '@/hooks/stays/usePropertyStays';

import type { StaySheetProps } from './types';

interface RotateCodeSheetProps extends StaySheetProps {
  onRotated: (stay: Stay) => void;
}

export function RotateCodeSheet({ stay, isOpen, onClose, onRotated }: RotateCodeSheetProps) {
  const { t } = useTranslation('propertyStays');
  const rotation = useRotateStayCode(stay.id);
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('rotate.title')}
      message={t('rotate.message', { code: stay.code })}
      confirmLabel={t('rotate.confirm')}
      mutation={rotation}
      onConfirm={() => rotation.mutate(undefined, { onSuccess: onRotated })}
    />
  );
}
