import { create } from 'zustand';

const SHOWN_MS = 5000;
/** Long enough to notice a mistake and reach the button. */
const SHOWN_WITH_ACTION_MS = 10_000;

interface ToastAction {
  label: string;
  run: () => unknown;
}

interface Toast {
  message: string | null;
  action?: ToastAction;
}

export const useToastStore = create<Toast>(() => ({ message: null }));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(hideTimer);
  useToastStore.setState({ message: null, action: undefined });
}

export function showToast(message: string, action?: ToastAction): void {
  clearTimeout(hideTimer);
  useToastStore.setState({ message, action });
  hideTimer = setTimeout(hideToast, action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
}
