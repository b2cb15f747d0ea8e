const ARGUMENT_COUNTS = { m: 2, l: 2, h: 1, v: 1, c: 6, s: 4, q: 4, t: 2, a: 7, z: 0 };
type Command = keyof typeof ARGUMENT_COUNTS;

const SEGMENT = /([mlhvcsqtaz])([^mlhvcsqtaz]*)/gi;
const ARGUMENT = /\s*([-+]?(?:\d*\.\d+|\d+)(?:e[-+]?\d+)?)(?:,(?=\s*\S))?/giy;

/** A device mirrors whichever control point came last; a browser, only one of the same degree. */
const MUST_FOLLOW: Partial<Record<Command, string[]>> = { s: ['C', 'S'], t: ['Q', 'T'] };

function arcFault(values: string[]): string | undefined {
  for (let at = 0; at < values.length; at += ARGUMENT_COUNTS.a) {
    // A browser draws a line for a zero radius, where a device makes up a radius.
    if (!values.slice(at, at + 2).every(Number)) return 'an arc needs radii other than 0';
    if (!values.slice(at + 3, at + 5).every((flag) => flag === '0' || flag === '1'))
      return 'an arc’s flags must be 0 or 1';
  }
}

/** Why react-native-svg's `PathParser` or `RNSVGPathParser` would not draw a path as browsers do. */
export function pathFault(path: string): string | undefined {
  if (!/^\s*m/i.test(path)) return 'a path must begin with M';
  let previous = '';
  for (const [segment, letter = '', list = ''] of path.matchAll(SEGMENT)) {
    const command = letter.toLowerCase() as Command;
    const count = ARGUMENT_COUNTS[command];
    const values = [...list.matchAll(ARGUMENT)].map((match) => match[1]!);
    const isWhole = count ? values.length > 0 && values.length % count === 0 : values.length === 0;
    const fitsFloats = values.every((value) => Number.isFinite(Math.fround(Number(value))));
    // A browser draws as far as the mistake, but Android throws.
    if (!isWhole || !fitsFloats || list.replace(ARGUMENT, '').trim())
      return `the path segment "${segment.trim()}" is malformed`;

    const leaders = MUST_FOLLOW[command];
    if (leaders && !leaders.includes(previous))
      return `${letter} must follow ${leaders.join(' or ')} in a path`;
    const fault = command === 'a' && arcFault(values);
    if (fault) return fault;
    previous = letter.toUpperCase();
  }
}
