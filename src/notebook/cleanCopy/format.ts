/** How a clean copy is set, in points, as a PDF and as a Word file alike. */
export const CLEAN_FORMAT = {
  fontSize: 12,
  lineSpacing: 2,
  margin: 72,
  indent: 36,
  /** From the top of the page to its number, which stands at the right margin. */
  header: 36,
};
