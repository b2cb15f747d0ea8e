export interface TextRange {
  start: number;
  end: number;
}

/** With a tab at the caret, or before each selected paragraph: Tab never replaces words. */
export function indented(text: string, { start, end }: TextRange): TextRange & { text: string } {
  const from = start === end ? start : text.slice(0, start).lastIndexOf('\n') + 1;
  const part = `\t${text.slice(from, end).replace(/\n(?=.)/g, '\n\t')}`;
  return {
    text: text.slice(0, from) + part + text.slice(end),
    start: start + 1,
    end: from + part.length,
  };
}
