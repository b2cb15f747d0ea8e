import { Modal, type ModalProps } from 'react-native';
import { SecondTapCover } from './SecondTapCover';

/** A window over the whole app, which shares the app's coordinates and turns with the device. */
export function ModalWindow({ children, ...modal }: ModalProps) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...modal}
    >
      {children}
      <SecondTapCover />
    </Modal>
  );
}
