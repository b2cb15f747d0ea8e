export function clamp(value: number, lowest: number, highest: number): number {
  'worklet';
  return Math.min(Math.max(value, lowest), highest);
}
