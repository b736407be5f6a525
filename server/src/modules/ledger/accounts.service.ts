import type {
  Ledger,
  LedgerFilters,
  OpenItemFilters,
  Paise,
  StatementRequest,
} from '@brakeline/contract';
import {Injectable, StreamableFile} from '@nestjs/common';
import {together} from '../../database/together.ts';
import type {Actor, Caller} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {found} from '../../platform/refusal.ts';
import {retailerFor} from '../trade/retailer.ts';
import {findBalanceBefore, findEntriesBetween, findShop, listEntries} from './entries.queries.ts';
import {findDues} from './ledger.queries.ts';
import {findAgeing, listOpenItems} from './open-items.queries.ts';
import {findUncredited} from './payments.queries.ts';
import type {Statement} from './statement.ts';
import {statementPdf} from './statement-pdf.ts';

function withBalances<Entry extends {debit: Paise; credit: Paise}>(
  opening: Paise,
  oldestFirst: Entry[],
) {
  let balance = opening;
  return oldestFirst.map(entry => ({...entry, balance: (balance += entry.debit - entry.credit)}));
}

/** Reads a retailer's account: the ledger, what is open, and statements. */
@Injectable()
export class AccountsService {
  constructor(private readonly clock: Clock) {}

  async ledger(actor: Actor, filters: LedgerFilters): Promise<Ledger> {
    const {tx} = actor;
    const {id: retailerId} = await retailerFor(actor, filters.retailerId);
    const today = this.clock.today();
    const [page, shop, dues, ageing, uncredited] = await together([
      this.lines(actor, {...filters, retailerId}),
      findShop(tx, {retailerId}).then(found),
      findDues(tx, {id: retailerId, today}).then(found),
      findAgeing(tx, {retailerId, today}).then(found),
      filters.cursor ? [] : findUncredited(tx, {retailerId}),
    ]);
    return {...page, ...dues, shopName: shop.shopName, ageing, uncredited, asOf: this.clock.now()};
  }

  async openItems(actor: Actor, filters: OpenItemFilters) {
    const {id: retailerId} = await retailerFor(actor, filters.retailerId);
    return listOpenItems(actor.tx, {...filters, retailerId, today: this.clock.today()});
  }

  async statement(caller: Caller, request: StatementRequest): Promise<StreamableFile> {
    const statement = await caller.transact(actor => this.readStatement(actor, request));
    return new StreamableFile(await statementPdf(statement), {
      type: 'application/pdf',
      disposition: `attachment; filename="statement-${request.from}-to-${request.to}.pdf"`,
    });
  }

  private async lines({tx}: Actor, filters: LedgerFilters & {retailerId: string}) {
    const {items, nextCursor} = await listEntries(tx, filters);
    const oldest = items.at(-1);
    if (!oldest) return {items: [], nextCursor};
    const {retailerId, date, sequence} = oldest;
    const {balance} = found(await findBalanceBefore(tx, {retailerId, date, sequence}));
    return {items: withBalances(balance, items.reverse()).reverse(), nextCursor};
  }

  private async readStatement(actor: Actor, request: StatementRequest): Promise<Statement> {
    const {from, to} = request;
    const {id: retailerId} = await retailerFor(actor, request.retailerId);
    const [shop, {balance: opening}, entries] = await together([
      findShop(actor.tx, {retailerId}).then(found),
      findBalanceBefore(actor.tx, {retailerId, date: from}).then(found),
      findEntriesBetween(actor.tx, {retailerId, from, to}),
    ]);
    return {
      ...shop,
      from,
      to,
      madeOn: this.clock.today(),
      opening,
      lines: withBalances(opening, entries),
    };
  }
}
