import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useDeviceState } from '../hooks/useRuntime';

interface AppModalProps {
  label: string;
  /** Also called by Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

/** A full-window layer that is open while it is mounted. */
export function AppModal({ label, onClose, children }: AppModalProps) {
  const isReducedMotion = useDeviceState(state => state.isReducedMotion);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isReducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
