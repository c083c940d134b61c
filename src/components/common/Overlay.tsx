import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

export function Overlay({ label, onRequestClose, children }: OverlayProps) {
  // iOS presents one view controller at a time, so a Modal would block the picker or dialog that follows it.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
