import * as z from 'zod';
import {limits} from './limits.ts';
import {failsWith} from './problems.ts';

export const id = z.guid().toLowerCase();

/** Makes a write safe to repeat: the server answers with the record that it first made. */
export const clientId = id;

/** A company day, `YYYY-MM-DD`. */
export const day = z.iso
  .date({error: issue => (issue.input === undefined ? undefined : 'date_invalid')})
  .refine(value => value >= '1990' && value < '2200', failsWith('date_invalid'));

export const instant = z.iso
  .datetime({offset: true, ...failsWith('date_invalid')})
  .refine(value => value >= '1969' && value < '2200', failsWith('date_invalid'));

/** Text that may be empty. PostgreSQL can store neither a NUL nor half of a character. */
export const freeText = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine(value => !/[\0\ud800-\udfff]/u.test(value), failsWith('invalid'));

export const text = (maxLength: number) => freeText(maxLength).min(1);

export const reason = text(500);

/** A field that can be left out (unchanged), or cleared with `null` or blank text. */
export const clearable = <Output>(schema: z.ZodType<Output, string>) =>
  z
    .codec(z.string().nullable(), schema.nullable(), {
      decode: typed => (typed?.trim() ? typed : null),
      encode: value => value,
    })
    .optional();

/** An upload's address, as `POST /media` gave it. */
export const mediaUrl = z.string().regex(/^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

/** `true` or `false` in a query string. */
export const flag = z.stringbool();

export const byId = z.object({id});
export type ById = z.output<typeof byId>;

export const paging = z.object({
  limit: z
    .codec(z.string(), z.int().min(1).max(limits.pageSize), {decode: Number, encode: String})
    .optional(),
  cursor: z.string().max(2000).optional(),
});
export type Paging = z.output<typeof paging>;

export const searching = paging.extend({q: freeText(100).optional()});

/** The filters that the dashboard shares with the lists behind its totals. Both days count. */
export const reportFilters = {regionId: id.optional(), from: day.optional(), to: day.optional()};

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({items: z.array(item), nextCursor: z.string().nullable()});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Fields of answers. They describe their format without checking it, which keeps lists quick. */
export const stored = {
  id: z.string().meta({format: 'uuid'}),
  day: z.string().meta({format: 'date'}),
  instant: z.string().meta({format: 'date-time'}),
};
