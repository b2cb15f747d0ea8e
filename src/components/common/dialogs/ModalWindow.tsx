import { createContext, useState } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { SecondTapCover } from '../SecondTapCover';

/** Android gives Back to a modal and never to `BackHandler`, so its contents listen here. */
export const ModalBackContext = createContext<Set<() => boolean> | null>(null);

/** A window over the whole app, which shares the app's coordinates and turns with the device. */
export function ModalWindow({ children, onRequestClose, ...modal }: ModalProps) {
  const [backHandlers] = useState(() => new Set<() => boolean>());
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={(event) => [...backHandlers].at(-1)?.() || onRequestClose?.(event)}
      {...modal}
    >
      <ModalBackContext value={backHandlers}>{children}</ModalBackContext>
      <SecondTapCover />
    </Modal>
  );
}
