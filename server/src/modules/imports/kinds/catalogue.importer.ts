import type {NewPrice, Paise} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {newId} from '../../../database/ids.ts';
import type {Actor} from '../../../platform/actor.ts';
import {lockCatalogue} from '../../catalogue/catalogue-lock.ts';
import {PricesService} from '../../catalogue/prices.service.ts';
import type {ProductText} from '../../catalogue/products.queries.ts';
import {ProductsService} from '../../catalogue/products.service.ts';
import {differences, type Importer, type Plan, Statement, Tally} from '../importer.ts';
import {findPricesOf, findProducts} from '../imports.queries.ts';
import {inTurns} from '../in-turns.ts';
import {keyOf} from '../reading/sheet.ts';
import type {Table, ValuesOf} from '../reading/table.ts';
import {catalogueColumns} from './columns.ts';
import {regionFinder} from './look-ups.ts';

type Columns = typeof catalogueColumns;

interface ListedPart {
  id: string;
  partNumber: string;
  stored?: ProductText;
  said: Statement<{name?: string; category?: string; vehicleFit?: string}>;
}

interface ListedPrice {
  productId: string;
  regionId: string;
  stored?: NewPrice;
  said: Statement<{unitPrice?: Paise; mrp?: Paise}>;
}

async function productsToSave(table: Table, parts: Iterable<ListedPart>) {
  const products: ProductText[] = [];
  await inTurns(parts, ({id, partNumber, stored, said}) => {
    if (stored && differences(said.values, stored).length === 0) return;
    const {name, category, vehicleFit = ''} = {...stored, ...said.values};
    if (!name) table.lacks(said.firstLine, 'name');
    if (!category) table.lacks(said.firstLine, 'category');
    if (name && category) products.push({id, partNumber, name, category, vehicleFit});
  });
  return products;
}

async function pricesToSave(table: Table, listed: Iterable<ListedPrice>) {
  const prices: NewPrice[] = [];
  await inTurns(listed, ({productId, regionId, stored, said}) => {
    if (stored && differences(said.values, stored).length === 0) return;
    const {unitPrice = stored?.unitPrice, mrp = stored?.mrp} = said.values;
    if (!unitPrice || !mrp) table.lacks(said.firstLine, unitPrice ? 'mrp' : 'unitPrice');
    else if (unitPrice > mrp) table.fault(said.firstLine, 'unitPrice', 'price_above_mrp');
    else prices.push({productId, regionId, unitPrice, mrp});
  });
  return prices;
}

/** Keeps `DISC PADS` from becoming a second category beside `Disc pads`. */
function categorySpeller(products: ProductText[]) {
  const spellings = new Map(products.map(({category}) => [keyOf(category), category]));
  return (typed: string, present = '') => {
    const key = keyOf(typed);
    if (!spellings.has(key)) spellings.set(key, typed);
    return key === keyOf(present) ? present : spellings.get(key);
  };
}

/** Part numbers that start with a zero, by what a spreadsheet leaves of them. */
const withoutZeros = (products: ProductText[]) =>
  new Map(
    products
      .filter(({partNumber}) => /^0\d+$/.test(partNumber))
      .map(({partNumber}) => [partNumber.replace(/^0+/, ''), partNumber]),
  );

@Injectable()
export class CatalogueImporter implements Importer<Columns> {
  readonly columns = catalogueColumns;

  constructor(
    private readonly products: ProductsService,
    private readonly prices: PricesService,
  ) {}

  async plan(actor: Actor, table: Table<ValuesOf<Columns>>): Promise<Plan> {
    // Blank cells are filled from what is stored, which must not change meanwhile.
    await lockCatalogue(actor.tx);
    const {tally, parts, listedPrices} = await this.compare(actor, table);
    const products = await productsToSave(table, parts.values());
    const prices = await pricesToSave(table, listedPrices.values());
    return {
      tally,
      store: async () => {
        await this.products.saveMany(actor, products);
        await this.prices.setMany(actor, prices);
      },
    };
  }

  /** Gathers the rows by part and by price, each beside what is stored of it. */
  private async compare({tx}: Actor, table: Table<ValuesOf<Columns>>) {
    const {regionOf} = await regionFinder(tx, table);
    const products = await findProducts(tx);
    const spell = categorySpeller(products);
    const byNumber = new Map(products.map(product => [keyOf(product.partNumber), product]));
    const byBareNumber = withoutZeros(products);
    const storedPart = (partNumber = '') => byNumber.get(partNumber.toLowerCase());
    const knownIds = table.rows.map(({values}) => storedPart(values.partNumber)?.id);
    const storedPrices = new Map<string, NewPrice>();
    await inTurns(await findPricesOf(tx, knownIds), price =>
      storedPrices.set(price.productId + price.regionId, price),
    );

    const tally = new Tally();
    const parts = new Map<string, ListedPart>();
    const listedPrices = new Map<string, ListedPrice>();
    await inTurns(table.rows, row => {
      const {partNumber, name, vehicleFit, unitPrice, mrp} = row.values;
      const region = regionOf(row);
      if (!partNumber) return;

      const stored = storedPart(partNumber);
      const meant = !stored && byBareNumber.get(partNumber);
      if (meant) table.fault(row, 'partNumber', 'zeros_lost', {meant});
      const part: ListedPart = parts.get(partNumber.toLowerCase()) ?? {
        id: stored?.id ?? newId(),
        partNumber: stored?.partNumber ?? partNumber,
        stored,
        said: new Statement(table, row),
      };
      parts.set(partNumber.toLowerCase(), part);
      const category = row.values.category && spell(row.values.category, stored?.category);
      part.said.add(row, {name, category, vehicleFit});

      let price: ListedPrice | undefined;
      if (region && (unitPrice || mrp)) {
        const key = part.id + region.id;
        price = listedPrices.get(key) ?? {
          productId: part.id,
          regionId: region.id,
          stored: storedPrices.get(key),
          said: new Statement(table, row),
        };
        listedPrices.set(key, price);
        price.said.add(row, {unitPrice, mrp});
      } else if (unitPrice || mrp) {
        table.lacks(row, 'region');
      } else if (region && !table.has('unitPrice') && !table.has('mrp')) {
        table.lacks(row, 'unitPrice');
      }

      tally.count(row, {
        subject: region ? `${part.partNumber} · ${region.name}` : part.partNumber,
        isNew: [part, price].some(each => each?.said.firstLine === row && !each.stored),
        given: {name, category, vehicleFit, unitPrice, mrp},
        stored: stored && {...stored, unitPrice: price?.stored?.unitPrice, mrp: price?.stored?.mrp},
      });
    });
    return {tally, parts, listedPrices};
  }
}
