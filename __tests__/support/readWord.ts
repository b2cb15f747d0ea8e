import { strFromU8, unzipSync } from 'fflate';
import { SaxesParser } from 'saxes';

/** A Word file's parts and paragraphs. It throws if any part is not well-formed XML. */
export function readWord(bytes: Uint8Array) {
  const parts: Record<string, string> = {};
  const paragraphs: string[] = [];
  for (const [name, data] of Object.entries(unzipSync(bytes))) {
    const parser = new SaxesParser();
    if (name === 'word/document.xml') {
      parser.on('opentag', (tag) => {
        if (tag.name === 'w:p') paragraphs.push('');
        if (tag.name === 'w:tab') paragraphs[paragraphs.length - 1] += '\t';
      });
      parser.on('text', (text) => (paragraphs[paragraphs.length - 1] += text));
    }
    parser.write((parts[name] = strFromU8(data))).close();
  }
  return { parts, paragraphs };
}
