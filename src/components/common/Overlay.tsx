import { type ReactNode, useEffect, useState } from 'react';
import { Modal, Platform, TextInput } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/** iOS presents one view controller at a time, so a Modal would block the picker or dialog that follows it. */
function IosOverlay({ children }: { children: ReactNode }) {
  // Read before the overlay's own input can take the focus.
  const [coveredInput] = useState(TextInput.State.currentlyFocusedInput);
  useEffect(() => {
    if (coveredInput) TextInput.State.blurTextInput(coveredInput);
  }, [coveredInput]);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}

export function Overlay({ label, onRequestClose, children }: OverlayProps) {
  if (Platform.OS === 'ios') return <IosOverlay>{children}</IosOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
