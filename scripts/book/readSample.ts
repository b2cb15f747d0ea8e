import MarkdownIt from 'markdown-it';
import type { Sample, StyledRun } from '@/book/types';
import { essaySchema, referencesSchema } from './schemas';
import { BookFault, parseYaml } from './source';

const markdown = new MarkdownIt({ html: true });

function styledRuns(text: string, where: string): StyledRun[] {
  const tokens = markdown.parseInline(text.replace(/\s*\n\s*/g, ' '), {})[0]!.children!;
  const styles: StyledRun['style'][] = [];
  return tokens.flatMap(({ type, tag, nesting, content }) => {
    if (type === 'text') return content ? { text: content, style: styles.at(-1) } : [];
    if (tag !== 'em' && tag !== 'strong')
      throw new BookFault(where, 'takes no Markdown but emphasis and strong');
    if (nesting > 0) styles.push(tag);
    else styles.pop();
    return [];
  });
}

const styledPassages = (passages: string[], where: string) =>
  passages.map((text, index) => styledRuns(text, `${where} ${index + 1}`));

export function readEssay(yaml: string, where: string): Sample {
  const { paragraphs, ...heading } = parseYaml(yaml, essaySchema, where);
  return { ...heading, paragraphs: styledPassages(paragraphs, `${where}, paragraph`) };
}

export function readReferences(yaml: string, where: string): Sample {
  const { entries, ...heading } = parseYaml(yaml, referencesSchema, where);
  return { ...heading, paragraphs: styledPassages(entries, `${where}, entry`) };
}
