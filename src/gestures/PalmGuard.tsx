import { useMemo } from 'react';
import { StyleSheet, View, type NativePointerEvent, type PointerEvent } from 'react-native';
import type { Contact, ContactSample } from '@/viewport/input/contact';
import type { ContactTracker } from '@/viewport/input/contactTracker';
import { endLeftOvers, followOnControls } from '@/viewport/input/controlPointers';
import type { PalmGuardProps } from './contracts';
import { nativePointer, surfaceLandings } from './nativePointer';
import { ControlContactsContext, type ControlContacts } from './usePalmGuard';

function controlContacts(tracker: ContactTracker): ControlContacts {
  // One landing bubbles through a button, its panel and this view, and is one contact to them all.
  const known = new WeakMap<NativePointerEvent, Contact>();
  return {
    tracker,
    land(event) {
      const contact =
        known.get(event.nativeEvent) ?? tracker.land(nativePointer(event, 'down'), 'controls');
      known.set(event.nativeEvent, contact);
      return contact;
    },
  };
}

export function PalmGuard({ contacts, children }: PalmGuardProps) {
  const controls = useMemo(() => controlContacts(contacts), [contacts]);
  const follow = (phase: ContactSample['phase']) => (event: PointerEvent) =>
    followOnControls(contacts, nativePointer(event, phase));
  return (
    <View
      collapsable={false}
      style={styles.fill}
      onPointerDownCapture={(event) =>
        endLeftOvers(contacts, nativePointer(event, 'down'), event.nativeEvent.isPrimary)
      }
      onPointerDown={(event) => surfaceLandings.has(event.nativeEvent) || controls.land(event)}
      onPointerMove={follow('move')}
      onPointerUpCapture={follow('up')}
      onPointerCancel={follow('cancel')}
    >
      <ControlContactsContext value={controls}>{children}</ControlContactsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
