import { createContext, useContext, useEffect, useState } from 'react';
import type { GestureResponderEvent, PointerEvent } from 'react-native';
import { isTap, mayPress } from '@/viewport/input/classify';
import { hasEnded, isHand, type Contact } from '@/viewport/input/contact';
import type { ContactTracker } from '@/viewport/input/contactTracker';

export interface ControlContacts {
  tracker: ContactTracker;
  land(event: PointerEvent): Contact;
}

/** Null outside the editor, and in a browser, where one listener guards every control. */
export const ControlContactsContext = createContext<ControlContacts | null>(null);

/** The contacts that are on a control, or were the last to be. */
export function useContactsOnControl() {
  const controls = useContext(ControlContactsContext);
  const [landed] = useState(() => new Set<Contact>());
  const onPointerDown = controls
    ? (event: PointerEvent) => {
        for (const contact of landed) if (hasEnded(contact)) landed.delete(contact);
        landed.add(controls.land(event));
      }
    : undefined;
  return { tracker: controls?.tracker, landed, onPointerDown };
}

const havePressed = new WeakSet<Contact>();

/**
 * Props for a Pressable that a resting hand can neither press nor block. React Native has one
 * responder, and Android gives it every later touch, so beside a hand the press is made here.
 */
export function usePalmGuardedPress(onPress?: ((event: GestureResponderEvent) => void) | null) {
  const { tracker, landed, onPointerDown } = useContactsOnControl();
  if (!tracker || !onPress) return { onPress };
  const pressOnce = (presses: (contact: Contact) => boolean, event: GestureResponderEvent) => {
    const contact = [...landed].find((each) => !havePressed.has(each) && presses(each));
    if (!contact) return;
    havePressed.add(contact);
    onPress(event);
  };
  return {
    onPointerDown,
    onPointerUp(event: PointerEvent) {
      // It has the one thing that a press is asked for: its place.
      if (tracker.all().some(isHand)) pressOnce(isTap, event as unknown as GestureResponderEvent);
    },
    onPress(event: GestureResponderEvent) {
      // A key or a screen reader makes no touches.
      if (landed.size === 0 || !event.nativeEvent.changedTouches) onPress(event);
      else pressOnce((contact) => mayPress(contact, Date.now()), event);
    },
  };
}

/** Props for a ScrollView that stays put under a resting hand. */
export function usePalmGuardedScroll() {
  const { tracker, landed, onPointerDown } = useContactsOnControl();
  const [scrollEnabled, setScrollEnabled] = useState(true);
  const [update] = useState(
    () => () => setScrollEnabled([...landed].every((each) => hasEnded(each) || !isHand(each))),
  );
  useEffect(() => tracker?.subscribe(update), [tracker, update]);
  return {
    scrollEnabled,
    onPointerDown(event: PointerEvent) {
      onPointerDown?.(event);
      update();
    },
  };
}
