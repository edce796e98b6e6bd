import { useEffect, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useIntentStore } from '@/stores/intent.store';

import { ModalToastHost } from './Toast';

interface OverlayProps {
  isOpen: boolean;
  onClose: () => void;
  label: string;
  children: ReactNode;
}

/** A native modal is a window of its own, so it needs its own gesture root and toast host. */
export function Overlay({ isOpen, onClose, label, children }: OverlayProps) {
  // A link or a notification opens its screen in the window beneath the modal.
  useEffect(() => {
    if (isOpen) return useIntentStore.subscribe(({ intent }) => intent && onClose());
  }, [isOpen, onClose]);

  return (
    <Modal
      visible={isOpen}
      aria-label={label}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <GestureHandlerRootView>
        {children}
        {isOpen && <ModalToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}
