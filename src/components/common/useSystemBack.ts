import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { ModalBackContext } from './dialogs/ModalWindow';

/** While something is open, Android's Back closes it, and not its dialog or its screen. */
export function useSystemBack(isOpen: boolean, onClose: () => void): void {
  const navigation = useContext(NavigationContext);
  const handlersInModal = useContext(ModalBackContext);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const handler = () => {
      // A screen stays mounted under the next one.
      if (navigation && !navigation.isFocused()) return false;
      close();
      return true;
    };
    if (!handlersInModal) return BackHandler.addEventListener('hardwareBackPress', handler).remove;
    handlersInModal.add(handler);
    return () => void handlersInModal.delete(handler);
  }, [isOpen, navigation, handlersInModal]);
}
