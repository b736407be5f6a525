import {type ImportColumn, importHeadings, type ImportReport} from '@brakeline/contract';
import type {Fault, FaultCode} from '../faults.ts';
import type {CellType, Reading} from './cells.ts';
import type {Column, Header} from './headings.ts';
import type {Line} from './sheet.ts';

const QUOTED_LENGTH = 60;
const TOTAL_LABEL = /(^| )(sub-?)?totals?\W*$|^totals? ?[:(]|^(कुल|योग|कुल योग)$/i;
const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL)!|#+)$/;
/** What Hindi becomes when it is saved in a Western encoding. */
const LOST_LETTERS = /\?{3}|\ufffd/;

export type ValuesOf<Columns extends readonly Column[]> = {
  [Each in Columns[number] as Each['name']]?: Each['cell'] extends CellType<infer Value>
    ? NonNullable<Value>
    : never;
};

/** A line with what could be read of it. A blank or faulty cell has no value. */
export interface Row<Values = object> extends Line {
  values: Values;
}

function readCell({cell, required}: Column, text: string, nextCell: string): Reading<unknown> {
  if (!text) return required ? {code: 'required'} : {value: undefined};
  if (FORMULA_ERROR.test(text)) return {code: 'formula_failed'};
  return LOST_LETTERS.test(text) ? {code: 'letters_lost'} : cell.read(text, nextCell);
}

/** The rows of a file, and the faults found in them so far. */
export class Table<Values = object> {
  readonly rows: Row<Values>[] = [];
  readonly faults: Fault[] = [];
  private readonly missed = new Set<ImportColumn>();

  constructor(
    private readonly columns: readonly Column[],
    private readonly header: Header,
  ) {}

  /** False for titles, totals, and the headings that a report repeats on each page. */
  isRecord(line: Line): boolean {
    if (line.row <= this.header.row) return false;
    return this.columns.some(({name, cell}) => {
      const text = this.textOf(line, name);
      if (!text || cell.format === 'money') return false;
      return text !== this.textOf(this.header, name) && !TOTAL_LABEL.test(text);
    });
  }

  add(line: Line): void {
    const values: Record<string, unknown> = {};
    for (const column of this.columns) {
      const nextCell = this.textOf(line, column.name, 1);
      const reading = readCell(column, this.textOf(line, column.name), nextCell);
      if ('code' in reading) this.fault(line, column.name, reading.code, reading.params);
      else if (reading.value !== undefined) values[column.name] = reading.value;
    }
    // The compiler cannot follow each column's type through the loop.
    this.rows.push({row: line.row, cells: line.cells, values: values as Values});
  }

  fault(line: Line, column: ImportColumn, code: FaultCode, params?: Fault['params']): void {
    const heading = this.textOf(this.header, column) || importHeadings[column];
    const text = this.textOf(line, column).slice(0, QUOTED_LENGTH) || undefined;
    this.faults.push({row: line.row, heading, text, code, params});
  }

  /** Notes that a row needs a value that it lacks, unless that cell already has a fault. */
  lacks(line: Line, column: ImportColumn): void {
    if (this.has(column)) {
      if (!this.textOf(line, column)) this.fault(line, column, 'required');
    } else if (!this.missed.has(column)) {
      this.missed.add(column);
      const params = {column: importHeadings[column]};
      this.faults.push({row: this.header.row, code: 'column_missing', params});
    }
  }

  has(column: ImportColumn): boolean {
    return this.header.places.has(column);
  }

  private textOf({cells}: Line, column: ImportColumn, offset = 0): string {
    const place = this.header.places.get(column);
    return place === undefined ? '' : (cells[place + offset] ?? '');
  }

  describeColumns(): Pick<ImportReport, 'matched' | 'ignored' | 'absent'> {
    const {cells, places} = this.header;
    const taken = new Set(places.values());
    return {
      matched: [...places.keys()].map(column => ({
        column,
        heading: this.textOf(this.header, column),
      })),
      ignored: cells.filter((heading, place) => heading && !taken.has(place)),
      absent: this.columns.map(({name}) => name).filter(name => !places.has(name)),
    };
  }
}
