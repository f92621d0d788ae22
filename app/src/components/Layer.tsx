import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { dialogRole } from './dialogRole';

export interface LayerProps {
  label?: string;
  fades?: boolean;
  /** For Android's Back, a browser's Escape and VoiceOver's scrub. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Covers the whole window, above every layer that was mounted before it. */
export function Layer({ label, fades, onDismiss, children }: LayerProps): ReactElement {
  return (
    <Modal
      testID="layer"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      {...dialogRole}
      aria-label={label}
      animationType={fades ? 'fade' : 'none'}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
