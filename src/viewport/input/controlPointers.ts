import type { ContactSample } from './contact';
import type { ContactTracker } from './contactTracker';

const onControls = (tracker: ContactTracker) =>
  tracker.all().filter(({ area }) => area === 'controls');

/**
 * A control that goes away takes its pointer's lift with it. Such a contact is over once its id
 * lands again, or a `primary` pointer does, which is the only one of its kind.
 */
export function endLeftOvers(
  tracker: ContactTracker,
  landing: ContactSample,
  primary: boolean,
): void {
  for (const contact of onControls(tracker)) {
    const { last } = contact;
    if (last.id === landing.id || (primary && last.kind === landing.kind))
      tracker.follow(contact, { ...last, phase: 'cancel' });
  }
}

export function followOnControls(tracker: ContactTracker, sample: ContactSample): void {
  const contact = onControls(tracker).find(({ first }) => first.id === sample.id);
  if (contact) tracker.follow(contact, sample);
}
