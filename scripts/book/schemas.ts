import * as z from 'zod/mini';
import { ESSAY_KINDS, JOBS, MOVE_TERMS } from '@/book/types';
import { planSchema } from './silhouette/plan';

const words = z.string().check(z.trim(), z.minLength(1));
const id = z.string().check(z.regex(/^[a-z0-9-]+$/, 'must be lower-case words and hyphens'));

export const shelvesSchema = z.array(
  z.strictObject({
    id,
    title: words,
    shortTitle: words,
    chapters: z.array(id).check(z.minLength(1)),
  }),
);

export const glossarySchema = z.array(
  z.strictObject({
    term: words,
    also: z.optional(z.array(words)),
    everywhere: z.optional(z.boolean()),
    meaning: words,
    example: words,
    chapter: id,
    section: z.optional(words),
    usedIn: z.optional(z.array(id)),
  }),
);

export const frontMatterSchema = z
  .strictObject({
    title: words,
    summary: words,
    kind: z.optional(z.enum(ESSAY_KINDS)),
    thumbnail: z.optional(id),
  })
  .check(
    z.refine(
      ({ kind, thumbnail }) => !(kind && thumbnail),
      'takes `kind` or `thumbnail`, not both',
    ),
  );

export const exampleSchema = z.strictObject({
  title: words,
  context: z.optional(words),
  options: z.array(z.strictObject({ text: words, best: z.boolean(), reason: words })).check(
    z.minLength(2),
    z.maxLength(4),
    z.refine((options) => options.filter(({ best }) => best).length === 1, 'exactly one is best'),
  ),
});

const heading = { title: words, note: words };
const passages = z.array(words).check(z.minLength(1));

export const essaySchema = z.strictObject({ ...heading, paragraphs: passages });
export const referencesSchema = z.strictObject({ ...heading, entries: passages });

/** The one meaning of each move that several kinds share, by its name. */
export const sharedMovesSchema = z.record(z.string(), words);

const move = z.strictObject({
  name: words.check(z.maxLength(24)),
  term: z.optional(z.enum(MOVE_TERMS)),
  detail: words,
  starter: words,
});

const row = z.strictObject({
  role: words.check(z.maxLength(26)),
  term: words.check(z.maxLength(26)),
  job: z.enum(JOBS),
  weight: z.int().check(z.gte(1), z.lte(5)),
  repeats: z.optional(words),
  covers: z.optional(z.array(z.literal([0, 1]))),
  purpose: words,
  moves: z.array(move).check(z.minLength(2), z.maxLength(4)),
  breakingMistake: words,
});

export const structureSchema = z.strictObject({
  breaksWhen: words,
  sampleOpenings: z.optional(z.boolean()),
  subjects: z.optional(z.tuple([words, words])),
  arrangements: z
    .array(
      z.strictObject({
        id,
        name: words,
        chooseWhen: words,
        impliedThesis: z.optional(words),
        rows: z.array(row).check(z.minLength(2)),
      }),
    )
    .check(
      z.minLength(1),
      z.refine(
        (all) => new Set(all.map((one) => one.id)).size === all.length,
        'two have the same id',
      ),
    ),
});

export const modelSchema = z.strictObject({
  ...heading,
  paragraphs: z.array(
    z.strictObject({ text: words, broken: words, repaired: words, reason: words }),
  ),
});

/** Keyed by arrangement id. */
export const silhouettesSchema = z.record(z.string(), planSchema);
