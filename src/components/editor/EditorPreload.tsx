/** A device runs bytecode, and has nothing to compile. */
export function EditorPreload() {
  return null;
}
