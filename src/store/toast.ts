import { create } from 'zustand';

const SHOWN_MS = 5000;

export const useToastStore = create<{ message: string | null }>(() => ({ message: null }));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string): void {
  clearTimeout(hideTimer);
  useToastStore.setState({ message });
  hideTimer = setTimeout(() => useToastStore.setState({ message: null }), SHOWN_MS);
}
