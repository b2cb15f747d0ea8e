import { isTap, mayPress } from '@/viewport/input/classify';
import { hasEnded, isHand, type Contact } from '@/viewport/input/contact';
import type { ContactTracker } from '@/viewport/input/contactTracker';
import { endLeftOvers, followOnControls } from '@/viewport/input/controlPointers';
import { domSample } from './domSample';

interface Landing {
  on: Element;
  scroller: Element | null;
  scrollTop: number;
}

function scrollerAround(element: Element | null): Element | null {
  if (!element) return null;
  const overflows = element.scrollHeight > element.clientHeight;
  return overflows && /auto|scroll/.test(getComputedStyle(element).overflowY)
    ? element
    : scrollerAround(element.parentElement);
}

function scrollWith(
  { role, length, first, last }: Contact,
  { scroller, scrollTop }: Landing,
): void {
  if (scroller && length > 0 && (role === 'finger' || role === 'pen'))
    scroller.scrollTop = scrollTop + first.inWindow.screenY - last.inWindow.screenY;
}

function clickWith({ last }: Contact, { on }: Landing): void {
  const { screenX: clientX, screenY: clientY } = last.inWindow;
  on.closest('input')?.focus();
  on.dispatchEvent(new MouseEvent('click', { bubbles: true, clientX, clientY }));
}

/**
 * Keeps a resting hand from pressing or scrolling anything around the page, until `signal` aborts.
 * A browser takes a finger beside that hand for half of a pinch, and neither clicks nor scrolls
 * for it, so both are done here.
 */
export function guardControls(contacts: ContactTracker, signal: AbortSignal): void {
  const landings = new WeakMap<Contact, Landing>();
  /** Since the glass was last clear. */
  let handHasTouched = false;
  /** Whether the browser is kept from acting on the latest landing or lift. */
  let refusing = false;

  const unsubscribe = contacts.subscribe((contact) => {
    const { first, last, role } = contact;
    const down = contacts.all();
    handHasTouched = down.length > 0 && (handHasTouched || down.some(isHand));
    if (last.phase === 'down') refusing = role === 'palm';
    if (hasEnded(contact)) refusing = !mayPress(contact, last.time);
    const landing = handHasTouched && first.kind !== 'mouse' && landings.get(contact);
    if (landing && last.phase === 'move') scrollWith(contact, landing);
    if (landing && isTap(contact)) {
      clickWith(contact, landing);
      refusing = true;
    }
  });
  signal.addEventListener('abort', unsubscribe);

  const options = { signal, capture: true, passive: false };
  window.addEventListener(
    'pointerdown',
    (event) => {
      const [on, sample] = [event.target, domSample(event, 'down')];
      endLeftOvers(contacts, sample, event.isPrimary);
      refusing = false;
      if (!(on instanceof Element) || on.closest('[data-pointer-surface]')) return;
      const scroller = scrollerAround(on);
      const contact = contacts.land(sample, 'controls');
      landings.set(contact, { on, scroller, scrollTop: scroller?.scrollTop ?? 0 });
      if (contact.role === 'palm') event.stopPropagation();
    },
    options,
  );
  for (const phase of ['move', 'up', 'cancel'] as const) {
    window.addEventListener(
      `pointer${phase}`,
      (event) => followOnControls(contacts, domSample(event, phase)),
      options,
    );
  }

  const refuse = (event: Event) => event.cancelable && event.preventDefault();
  window.addEventListener('touchstart', (event) => refusing && refuse(event), options);
  window.addEventListener('touchmove', (event) => handHasTouched && refuse(event), options);
  window.addEventListener('touchend', (event) => refusing && refuse(event), options);
  // A click made by a key, or above, has no count.
  window.addEventListener(
    'click',
    (event) => refusing && event.detail > 0 && event.stopPropagation(),
    options,
  );
}
