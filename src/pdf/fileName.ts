import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { cleanTitle } from '@/notebook/names';

/** File systems allow 255 bytes. The rest is for the extension and a copy's " (2)". */
const NAME_BYTES = 200;

/** Refused by some file system or file URL, or able to disguise the extension. */
const UNSAFE = /[/\\:*?"<>|^`[\]{}\p{Cc}\p{Cs}\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;
const EDGE_DOTS = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i;

export function fileNameOf(title: string, extension: string): string {
  const words = cleanTitle(title.replace(UNSAFE, ' ')).replace(/\.(pdf|docx)$/i, '');
  let name = '';
  for (const grapheme of splitGraphemes(words.replace(EDGE_DOTS, ''))) {
    if (new TextEncoder().encode(name + grapheme).length > NAME_BYTES) break;
    name += grapheme;
  }
  return `${cleanTitle(name.replace(EDGE_DOTS, '')).replace(WINDOWS_DEVICE, '$&_')}.${extension}`;
}
