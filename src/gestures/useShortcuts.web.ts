import { useEffect, useEffectEvent } from 'react';
import { chordOf, isForInputMethod } from './chords';
import type { UseShortcuts } from './contracts';

const ZOOMS = /^mod\+[-+=0]$/;
/** The page's text field shares the page's history. Every other key is a field's own. */
const WORKS_WHILE_TYPING = /^(mod\+(shift\+)?[yz]|mod\+Enter|Escape)$/;
const EDITS_PAGE = /^(mod\+.+|Delete|Backspace|Escape)$/;

/** Undo and Redo from a menu, or from shaking an iPad, come with no key. */
const MENU_CHORDS: Record<string, string> = { historyUndo: 'mod+z', historyRedo: 'mod+shift+z' };

function isForPage(chord: string, target: EventTarget | null): boolean {
  if (ZOOMS.test(chord)) return true;
  if (EDITS_PAGE.test(chord) && document.querySelector('[aria-modal=true]')) return false;
  if (target instanceof HTMLInputElement) return chord === 'Escape';
  return !(target instanceof HTMLTextAreaElement) || WORKS_WHILE_TYPING.test(chord);
}

export const useShortcuts: UseShortcuts = (actions) => {
  const perform = useEffectEvent((chord: string, event: Event) => {
    if (!actions[chord] || !isForPage(chord, event.target)) return;
    event.preventDefault();
    actions[chord]();
  });
  useEffect(() => {
    const listening = new AbortController();
    // Captured, because a TextInput stops its keys from bubbling.
    const options = { capture: true, signal: listening.signal };
    window.addEventListener(
      'keydown',
      (event) => isForInputMethod(event) || perform(chordOf(event), event),
      options,
    );
    window.addEventListener(
      'beforeinput',
      (event) => perform(MENU_CHORDS[event.inputType] ?? '', event),
      options,
    );
    return () => listening.abort();
  }, []);
};
