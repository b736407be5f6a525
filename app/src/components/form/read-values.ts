import {check, type Checked, type FieldProblem} from '@brakeline/contract';
import type * as z from 'zod';
import type {LocalFile} from '../../device/device';
import type {PictureSource} from '../picture';
import type {Entry, Field} from './field';

type Values = Record<string, unknown>;

export const isField = (entry: Entry): entry is Field => !!entry && 'kind' in entry;

export function asList<Item>(value: Item | Item[] | null | undefined): Item[] {
  if (Array.isArray(value)) return value;
  return value ? [value] : [];
}

export const toggled = (list: string[], item: string) =>
  list.includes(item) ? list.filter(other => other !== item) : [...list, item];

export const localFiles = (value: PictureSource | PictureSource[] | null): LocalFile[] =>
  asList(value).filter(source => typeof source !== 'string');

const isBlank = (value: unknown) => String(value ?? '').trim() === '';

export function differ(values: Values, initial: Values) {
  const comparable = (value: unknown) =>
    isBlank(value) || value === false ? '' : JSON.stringify(value);
  return Object.keys(values).some(name => comparable(values[name]) !== comparable(initial[name]));
}

const WHOLE_NUMBER = /^[+-]?(\d+|\d{1,3}(,\d{2,3})*,\d{3})$/;

function toWire(field: Field, value: unknown) {
  switch (field.kind) {
    case 'switch':
      return !!value;
    case 'whole': {
      const typed = String(value ?? '').trim();
      return WHOLE_NUMBER.test(typed) ? Number(typed.replace(/,/g, '')) : typed;
    }
    case 'photos': {
      const urls = asList(value).filter(source => typeof source === 'string');
      return field.max ? urls : urls[0];
    }
    default:
      return value;
  }
}

/** The schema's own way of saying "nothing", if it has one. */
const blankFor = (schema?: z.ZodType) =>
  [null, '', []].find(blank => schema?.safeParse(blank).success);

interface Reading<Schema> {
  schema: Schema;
  fields: readonly Field[];
  values: Values;
  initial: Values;
  fixed: Values;
}

/** Checks what the fields hold against the schema. Files not yet uploaded count as absent. */
export function readValues<Schema extends z.ZodObject>({
  schema,
  fields,
  values,
  initial,
  fixed,
}: Reading<Schema>): Checked<z.output<Schema>> {
  const input = {...fixed};
  for (const field of fields) {
    const value = toWire(field, values[field.name]);
    input[field.name] = isBlank(value) ? blankFor(schema.shape[field.name]) : value;
  }

  const checked = check(schema, input);
  const {problems = []} = checked;
  const unfilled = fields.filter(({name, required, optional}) => {
    if (required) return isBlank(input[name]);
    if (input[name] !== undefined) return false;
    // In an edit, leaving a field out means "unchanged", which is not what emptying it meant.
    const emptied = !optional && !isBlank(initial[name]);
    return emptied || problems.some(({field}) => field === name);
  });
  if (unfilled.length === 0) return checked;
  return {
    problems: [
      ...unfilled.map(({name}): FieldProblem => ({field: name, code: 'required'})),
      ...problems,
    ],
  };
}
