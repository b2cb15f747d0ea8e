import type { UseShortcuts } from './contracts';

// React Native reports no hardware keys outside a text field.
export const useShortcuts: UseShortcuts = () => undefined;
