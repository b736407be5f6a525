import type {Transaction} from '../../database/transaction.ts';
import type {Actor} from '../../platform/actor.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {findRetailer, findSalesman} from './retailer.queries.ts';

/** The retailer that a request is about: the one it names, else the caller. */
export function retailerIdFor(actor: Actor, named: string | undefined): string {
  if (!named && actor.role !== 'retailer') throw new Refusal('retailer_required');
  return named ?? actor.id;
}

export async function retailerFor(actor: Actor, named: string | undefined) {
  return found(await findRetailer(actor.tx, {id: retailerIdFor(actor, named)}));
}

/** A retailer may not read a salesman's row, but is told his name and phone. */
export async function salesmanContact(tx: Transaction, id: string) {
  return found(await tx.asSystem(() => findSalesman(tx, {id})));
}
