export const useReducedMotion = () => matchMedia('(prefers-reduced-motion: reduce)').matches;
