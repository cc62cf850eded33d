import { z } from "zod"
import type { Wording } from "./language.ts"
import { characterCount } from "./text.ts"

/** The longest emoji take about this many UTF-16 units, so longer input is refused uncounted. */
const UNITS_PER_CHARACTER = 16

/** The options of a `refine`, with its message in both languages. */
export const saying = (wording: Wording): { params: { wording: Wording } } => ({
  params: { wording },
})

/** Text that a person types: trimmed, with its length counted as people do. */
export const typedText = (min: number, max: number): z.ZodString =>
  z
    .string()
    .trim()
    .superRefine((value, context) => {
      const length = value.length > max * UNITS_PER_CHARACTER ? Infinity : characterCount(value)
      if (length < min) context.addIssue({ code: "too_small", origin: "string", minimum: min })
      if (length > max) context.addIssue({ code: "too_big", origin: "string", maximum: max })
    })
    .meta({ minLength: min, maxLength: max })

/** Text that may be left out. Left empty, it is stored as `null`. */
export const optionalText = (
  max: number,
): z.ZodPipe<
  z.ZodOptional<z.ZodNullable<z.ZodString>>,
  z.ZodTransform<string | null, string | null | undefined>
> =>
  typedText(0, max)
    .nullish()
    .transform((text) => text || null)

export const idSchema = z.uuid()
export const idParamsSchema = z.object({ id: idSchema })

const inUsableYears = (value: string): boolean => value >= "1970" && value < "2200"

export const instantSchema = z.iso.datetime({ offset: true }).refine(inUsableYears)

/** An instant in a query string, where the offset's unescaped `+` is decoded as a space. */
export const queryInstantSchema = z
  .string()
  .overwrite((text) => text.replace(/ (?=\d\d:\d\d$)/, "+"))
  .pipe(instantSchema)
  .meta({ format: "date-time" })

export const daySchema = z.iso.date().refine(inUsableYears)

export const idempotencyHeadersSchema = z.object({ "idempotency-key": z.string().min(1).max(128) })

export const MAX_PAGE_SIZE = 100

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(20),
})
export type PageQuery = z.infer<typeof pageQuerySchema>

export type Page<Item> = { items: Item[]; nextCursor: string | null }

export const pageSchema = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() })
