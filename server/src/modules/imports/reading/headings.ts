import {type ImportColumn, importHeadings} from '@brakeline/contract';
import type {Fault} from '../faults.ts';
import type {CellType} from './cells.ts';
import {type Line, TITLE_LINES} from './sheet.ts';

export interface Column<Name extends ImportColumn = ImportColumn, Value = unknown> {
  name: Name;
  cell: CellType<Value>;
  /** Every file has this column, and every row fills it. */
  required?: boolean;
  /** Other headings that it goes by. */
  aliases: string[];
  /** Headings that mean it only when the file has no better one. */
  looseAliases?: string[];
}

export interface Header extends Line {
  /** Where each column that was found stands. */
  places: Map<ImportColumn, number>;
  faults: Fault[];
}

/** `PART NO.`, `part_number` and `Part #` are one heading, as are `Rate (₹)` and `Rate`. */
const headingKey = (heading: string) =>
  heading
    .toLowerCase()
    .replace(/\b(in )?(rs|inr)\b|['’]s\b/g, '')
    .replace(/number|#/g, 'no')
    .replace(/[^\p{L}\p{M}\d%]/gu, '')
    .normalize();

/** Finds the columns of one kind of import among a sheet's headings. */
export class Headings {
  private readonly known;

  constructor(columns: readonly Column[]) {
    this.known = columns.map(({name, required, aliases, looseAliases = []}) => ({
      name,
      required,
      ranks: [[importHeadings[name]], aliases, looseAliases].map(
        headings => new Set(headings.map(headingKey)),
      ),
    }));
  }

  /** The line near the top that names the most columns. */
  findIn(lines: Line[]): Header {
    return lines
      .slice(0, TITLE_LINES)
      .map(line => this.match(line))
      .reduce((best, next) => (next.places.size > best.places.size ? next : best));
  }

  match({row, cells}: Line): Header {
    const keys = cells.map(headingKey);
    const header: Header = {row, cells, places: new Map(), faults: []};
    for (const {name, required, ranks} of this.known) {
      const column = importHeadings[name];
      const best = ranks.find(rank => keys.some(key => rank.has(key)));
      const [place, rival] = keys.flatMap((key, index) => (best?.has(key) ? [index] : []));
      if (place === undefined) {
        if (required) header.faults.push({row, code: 'column_missing', params: {column}});
        continue;
      }
      header.places.set(name, place);
      if (rival === undefined) continue;
      const params = {column, one: String(cells[place]), other: String(cells[rival])};
      header.faults.push({row, code: 'column_twice', params});
    }
    return header;
  }
}
