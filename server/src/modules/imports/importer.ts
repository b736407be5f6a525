import {
  type ImportColumn,
  isImportColumn,
  type Paise,
  type RowChange,
  toDecimal,
} from '@brakeline/contract';
import type {Actor} from '../../platform/actor.ts';
import type {Column} from './reading/headings.ts';
import {type Line, tidy} from './reading/sheet.ts';
import type {Table, ValuesOf} from './reading/table.ts';

const PREVIEWED_OF_EACH_OUTCOME = 50;

/** A record by the columns that describe it. A number is a sum of money. */
export type Fields = Partial<Record<ImportColumn, string | Paise | null>>;

export interface Plan {
  tally: Tally;
  total?: Paise;
  /** Called only if the table has no faults, and in the transaction that made the plan. */
  store(): Promise<void>;
}

/** One kind of import. It notes on the table what is wrong, and writes nothing while it plans. */
export interface Importer<Columns extends readonly Column[] = readonly Column[]> {
  columns: Columns;
  plan(actor: Actor, table: Table<ValuesOf<Columns>>): Promise<Plan>;
}

const shown = (value: string | Paise) =>
  typeof value === 'number' ? toDecimal(value) : tidy(value);

/** The columns in which a row says something other than what is stored. */
export const differences = (given: Fields, stored: Fields = {}) =>
  Object.keys(given)
    .filter(isImportColumn)
    .filter(column => {
      const [after, before] = [given[column], stored[column]];
      return after && after !== before && !(before && shown(before) === after);
    });

/** Gathers what several rows say of one record, and faults a row that disagrees with an earlier. */
export class Statement<Values extends Fields> {
  readonly values: Partial<Values> = {};
  private readonly rowOf: Partial<Record<ImportColumn, number>> = {};

  constructor(
    private readonly table: Table,
    readonly firstLine: Line,
  ) {}

  add(line: Line, given: Values): void {
    for (const column in given) {
      if (!isImportColumn(column) || given[column] === undefined) continue;
      const row = this.rowOf[column];
      if (!row) {
        this.rowOf[column] = line.row;
        this.values[column] = given[column];
      } else if (this.values[column] !== given[column]) {
        this.table.fault(line, column, 'contradicts_row', {row});
      }
    }
  }
}

/** Counts the rows that create or change something, and keeps the first few for the preview. */
export class Tally {
  readonly counts = {created: 0, updated: 0};
  readonly preview: RowChange[] = [];

  count({row}: Line, change: {subject: string; isNew: boolean; given: Fields; stored?: Fields}) {
    const {subject, isNew, given, stored = {}} = change;
    const changed = differences(given, stored);
    if (!isNew && changed.length === 0) return;
    const outcome = isNew ? 'created' : 'updated';
    if (++this.counts[outcome] > PREVIEWED_OF_EACH_OUTCOME) return;
    const values = changed.map(column => ({
      column,
      before: shown(stored[column] ?? '') || null,
      after: shown(given[column] ?? ''),
    }));
    this.preview.push({row, outcome, subject, values});
  }
}
