export type OnUiThread = <Argument>(
  worklet: (argument: Argument) => void,
  argument: Argument,
) => void;

/** Actions by key, such as "PageDown", or "mod+z" with Ctrl or ⌘, or "mod+shift+z". */
export type UseShortcuts = (actions: Record<string, () => void>) => void;
