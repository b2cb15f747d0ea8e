export function ShelvesScreen() {
  return null;
}
