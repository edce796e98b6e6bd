import { useState } from 'react';

import { Button, type ButtonProps } from './Button';
import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress' | 'isLoading'> {
  sheet: Omit<ConfirmSheetProps, 'isOpen' | 'onClose' | 'onConfirm' | 'mutation'>;
  mutation?: ConfirmSheetProps['mutation'];
  /** The sheet stays open until `closeSheet` is called or the button unmounts. */
  onConfirm: (closeSheet: () => void) => void;
}

/** A button that asks for confirmation before its action. */
export function ConfirmButton({ sheet, mutation, onConfirm, ...buttonProps }: ConfirmButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Button {...buttonProps} onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        {...sheet}
        isOpen={isOpen}
        mutation={mutation}
        onClose={closeSheet}
        onConfirm={() => onConfirm(closeSheet)}
      />
    </>
  );
}
