import { useEffect, useEffectEvent } from 'react';
import type { UseShortcuts } from './contracts';

const EDITS_TEXT = /^(?!Escape)[A-Z]/;
const EDITS_PAGE = /^(mod\+(shift\+)?[yz]|mod\+Enter|Delete|Backspace|Escape)$/;

function chordOf({ key, ctrlKey, metaKey, shiftKey }: KeyboardEvent): string {
  if (!ctrlKey && !metaKey) return key;
  return /^[a-z]$/i.test(key)
    ? `mod+${shiftKey ? 'shift+' : ''}${key.toLowerCase()}`
    : `mod+${key}`;
}

export const useShortcuts: UseShortcuts = (actions) => {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const chord = chordOf(event);
    const inField = event.target instanceof Element && event.target.matches('input, textarea');
    if (!actions[chord] || event.isComposing || (inField && EDITS_TEXT.test(chord))) return;
    if (EDITS_PAGE.test(chord) && document.querySelector('[aria-modal=true]')) return;
    event.preventDefault();
    actions[chord]();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKey(event);
    // Captured, because a TextInput stops its keys from bubbling.
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, []);
};
