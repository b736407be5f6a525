import {
  type AuditChange,
  type AuditEntry,
  type AuditField,
  auditFieldNames,
  auditFields,
  type AuditFilters,
  auditRecordTypes,
  type Page,
  toDecimal,
} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {type AuditRow, listAuditEntries} from './audit.queries.ts';
import {findNames, searchRecords} from './record-names.queries.ts';

const idFields = auditFieldNames.filter(field =>
  auditRecordTypes.some(type => type === auditFields[field]),
);

const valuesOf = ({changes}: AuditRow, field: AuditField) =>
  [changes[field] ?? []].flat().map(String).filter(Boolean);

const idsIn = (row: AuditRow) => [
  row.recordId,
  row.ownerId ?? row.recordId,
  ...idFields.flatMap(field => valuesOf(row, field)),
];

function readableValues(row: AuditRow, field: AuditField, names: Map<string, string>) {
  const kind = auditFields[field];
  const values = valuesOf(row, field);
  if (row.personalFields.includes(field) || (kind === 'mention' && values.length > 0)) return null;
  if (idFields.includes(field)) return values.flatMap(id => names.get(id) ?? []);
  return kind === 'money' || kind === 'hundredths' ? values.map(Number).map(toDecimal) : values;
}

/** An empty field is news only where an edit cleared it. */
const changesOf = (row: AuditRow, names: Map<string, string>): AuditChange[] =>
  auditFieldNames
    .filter(field => field in row.changes || row.personalFields.includes(field))
    .map(field => ({field, values: readableValues(row, field, names)}))
    .filter(({values}) => row.action === 'update' || values?.length !== 0);

/** Names are looked up on reading, so an erased person's is gone from here too. */
@Injectable()
export class AuditTrailService {
  async list({tx}: Actor, filters: AuditFilters): Promise<Page<AuditEntry>> {
    const {items: rows, nextCursor} = await listAuditEntries(tx, filters);
    const names = await findNames(tx, rows.flatMap(idsIn));
    const nameOf = (id: string | null) => (id && names.get(id)) ?? null;
    const items = rows.map(row => ({
      ...row,
      recordName: nameOf(row.recordId),
      ownerName: nameOf(row.ownerId),
      changes: changesOf(row, names),
    }));
    return {items, nextCursor};
  }

  async records({tx}: Actor, q = '') {
    return {items: await searchRecords(tx, q), nextCursor: null};
  }
}
