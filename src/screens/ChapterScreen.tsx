export function ChapterScreen() {
  return null;
}
