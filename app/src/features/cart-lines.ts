import {priceChanges, type CatalogueItem, type Paise} from '@brakeline/contract';
import type {Failure} from '../utils/failure';

export interface CartLine {
  productId: string;
  partNumber: string;
  name: string;
  imageUrl?: string | null;
  qty: number;
  /** The price that the buyer saw. */
  unitPrice: Paise;
}

export function lineFor(part: CatalogueItem, qty: number): CartLine {
  const {id: productId, partNumber, name, imageUrl, unitPrice} = part;
  return {productId, partNumber, name, imageUrl, qty, unitPrice};
}

/** The lines at the prices that a `price_changed` refusal names, without any withdrawn part. */
export function repriced(lines: readonly CartLine[], refusal: Failure | undefined): CartLine[] {
  const changes = priceChanges.safeParse(refusal?.details).data ?? [];
  const prices = new Map(changes.map(change => [change.productId, change.unitPrice]));
  return lines.flatMap(line => {
    const unitPrice = prices.get(line.productId);
    return unitPrice === null ? [] : {...line, unitPrice: unitPrice ?? line.unitPrice};
  });
}
