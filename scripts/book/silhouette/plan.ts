import * as z from 'zod/mini';
import { figureColors, type FigureColor } from '@/book/figureColors';
import { FORMS, type FormName } from './forms';

const positive = z.number().check(z.positive());
const point = z.tuple([z.number(), z.number()]);
const color = z.enum(Object.keys(figureColors.light) as FigureColor[]);

/** Both edges; one edge, with `null` for the one that moves; or the middle. */
const span = z.union([
  point,
  z.tuple([z.number(), z.null()]),
  z.tuple([z.null(), z.number()]),
  z.number(),
]);

const lettering = { number: z.optional(point), label: z.optional(point) };

const stretched = z
  .strictObject({
    form: z.union([z.enum(Object.keys(FORMS) as FormName[]), z.array(point).check(z.minLength(3))]),
    x: span,
    y: span,
    ...lettering,
  })
  .check(
    z.refine(
      ({ x, y }) => ![x, y].every((edges) => point.safeParse(edges).success),
      'leaves no edge free to move',
    ),
  );

const sector = z.strictObject({
  form: z.literal('sector'),
  around: point,
  inner: z.number().check(z.nonnegative()),
  angles: point,
  /** Degrees by which its middle runs ahead of its edges, to make an arrow. */
  lead: z.optional(z.number()),
  ...lettering,
});

const stroke = {
  color: z._default(color, 'muted'),
  width: z._default(z.number().check(z.nonnegative()), 2),
  dashed: z.optional(z.boolean()),
  inFront: z.optional(z.boolean()),
};

/** A paragraph's number, or a place. */
const end = z.union([z.int().check(z.positive()), point]);

/** How one arrangement is drawn: an entry of a chapter's `silhouettes.yaml`. */
export const planSchema = z.strictObject({
  caption: z.string().check(z.minLength(1)),
  height: positive,
  /** The area of a piece, for each step of its row's weight. */
  unit: positive,
  pieces: z.array(z.union([stretched, sector])),
  arrows: z._default(
    z.array(z.strictObject({ from: end, to: end, via: z._default(z.array(point), []), ...stroke })),
    [],
  ),
  scenery: z._default(
    z.array(z.strictObject({ path: z.string(), fill: z.optional(color), ...stroke })),
    [],
  ),
  notes: z._default(
    z.array(z.strictObject({ text: z.string(), at: point, color: z._default(color, 'muted') })),
    [],
  ),
});

export type Plan = z.infer<typeof planSchema>;
export type PiecePlan = Plan['pieces'][number];
export type ArrowPlan = Plan['arrows'][number];
export type Span = z.infer<typeof span>;
