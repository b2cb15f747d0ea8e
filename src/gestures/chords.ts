const INPUT_METHOD_KEY = 229;
const ASCII = /^[ -~]+$/;

/** Safari ends a composition before the key that ended it, which then shows only by its old code. */
export const isForInputMethod = (event: KeyboardEvent) =>
  event.isComposing || event.keyCode === INPUT_METHOD_KEY;

/**
 * A key press as `useShortcuts` names it. A Latin letter counts wherever the layout has it, and a
 * letter of another alphabet counts as the Latin one on its key.
 */
export function chordOf({ key, code, ctrlKey, metaKey, altKey, shiftKey }: KeyboardEvent): string {
  if (!ctrlKey && !metaKey) return key;
  // Windows reports AltGr, which types letters such as the Polish ż, as Ctrl with Alt.
  if (altKey) return '';
  const name = ASCII.test(key) ? key : code.replace(/^(Key|Digit)/, '');
  return /^[a-z]$/i.test(name)
    ? `mod+${shiftKey ? 'shift+' : ''}${name.toLowerCase()}`
    : `mod+${name}`;
}
