import { parse } from 'yaml';
import type * as z from 'zod/mini';

/** Reads a path inside `book/`, giving nothing for a file that is not there. */
export type ReadFile = (path: string) => string | undefined;

/** Something that a writer must fix. `where` narrows from the file to the paragraph. */
export class BookFault extends Error {
  constructor(where: string, problem: string) {
    super(`${where}: ${problem}`);
  }
}

export function readSource(read: ReadFile, path: string, wantedBy = path): string {
  const text = read(path);
  if (text === undefined)
    throw new BookFault(wantedBy, wantedBy === path ? 'is missing' : `${path} is missing`);
  return text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
}

const ITEM_NAMES: Record<string, string> = {
  arrangements: 'arrangement',
  rows: 'paragraph',
  paragraphs: 'paragraph',
  pieces: 'paragraph',
  moves: 'move',
  options: 'option',
  entries: 'entry',
};

/** Turns `['rows', 2, 'purpose']` into "paragraph 3, purpose". */
function describePath(path: PropertyKey[]): string[] {
  return path.flatMap((key, index) => {
    if (typeof path[index + 1] === 'number') return [];
    if (typeof key !== 'number') return [String(key)];
    const list = String(path[index - 1] ?? 'entry');
    return [`${ITEM_NAMES[list] ?? list} ${key + 1}`];
  });
}

function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'is missing';
  const unit = 'origin' in issue && issue.origin === 'string' ? ' characters' : '';
  switch (issue.code) {
    case 'too_small':
      return `needs at least ${issue.minimum}${unit}`;
    case 'too_big':
      return `allows at most ${issue.maximum}${unit}`;
    case 'invalid_value':
      return `must be one of ${issue.values.join(', ')}`;
    case 'invalid_type':
      return `must be of type ${issue.expected}`;
    case 'unrecognized_keys':
      return `has the unknown key ${issue.keys.join(', ')}`;
    default:
      return 'is not in a form that the book knows';
  }
}

export function parseYaml<Value>(text: string, schema: z.ZodMiniType<Value>, where: string): Value {
  let data: unknown;
  try {
    data = parse(text);
  } catch (error) {
    throw new BookFault(where, (error as Error).message);
  }
  const result = schema.safeParse(data, { error: describeIssue });
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  throw new BookFault([where, ...describePath(path)].join(', '), message);
}

export function readYaml<Value>(read: ReadFile, path: string, schema: z.ZodMiniType<Value>): Value {
  return parseYaml(readSource(read, path), schema, path);
}
