import {
  importHeadings,
  type ImportKind,
  type ImportReport,
  type ImportRequest,
} from '@brakeline/contract';
import {Injectable, type StreamableFile} from '@nestjs/common';
import {newId} from '../../database/ids.ts';
import type {Caller} from '../../platform/actor.ts';
import {type SheetColumn, workbookFile, writeWorkbook} from '../../platform/workbook.ts';
import {AuditService} from '../audit/audit.service.ts';
import {faultyFile} from './faults.ts';
import type {Importer} from './importer.ts';
import {BillsImporter} from './kinds/bills.importer.ts';
import {CatalogueImporter} from './kinds/catalogue.importer.ts';
import {OpeningDuesImporter} from './kinds/opening-dues.importer.ts';
import {UsersImporter} from './kinds/users.importer.ts';
import {readTable} from './reading/read-table.ts';

@Injectable()
export class ImportsService {
  private readonly importers: Record<ImportKind, Importer>;
  private lastImport: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly audit: AuditService,
    catalogue: CatalogueImporter,
    users: UsersImporter,
    openingDues: OpeningDuesImporter,
    bills: BillsImporter,
  ) {
    this.importers = {catalogue, users, 'opening-dues': openingDues, bills};
  }

  template(kind: ImportKind): StreamableFile {
    const columns = this.importers[kind].columns.map(({name, cell}): SheetColumn<never> => [
      importHeadings[name],
      cell.format,
    ]);
    return workbookFile(`${kind}-template`, writeWorkbook(kind, columns, []));
  }

  /** Files take turns, so that the server never holds more than one open. */
  run(caller: Caller, request: ImportRequest, content: Buffer): Promise<ImportReport> {
    const report = this.lastImport.then(() => this.importFile(caller, request, content));
    this.lastImport = Promise.allSettled([report]);
    return report;
  }

  private async importFile(caller: Caller, {kind, dryRun}: ImportRequest, content: Buffer) {
    const importer = this.importers[kind];
    const table = await readTable(content, importer.columns);
    return caller.transact(async actor => {
      // Another server may be storing the same file.
      await actor.tx.lock('import');
      const {tally, total, store} = await importer.plan(actor, table);
      if (table.faults.length > 0) throw faultyFile(table.faults);

      const {created, updated} = tally.counts;
      const counts = {created, updated, unchanged: table.rows.length - created - updated};
      if (!dryRun && created + updated > 0) {
        await store();
        await this.audit.record(actor, 'create', 'import', newId(), {kind, ...counts, total});
      }
      return {...counts, ...table.describeColumns(), preview: tally.preview, total: total ?? null};
    });
  }
}
