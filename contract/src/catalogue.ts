import * as z from 'zod';
import {
  byId,
  clearable,
  clientId,
  flag,
  freeText,
  id,
  mediaUrl,
  pageOf,
  paging,
  searching,
  stored,
  text,
} from './fields.ts';
import {amount, money} from './money.ts';
import {failsWith} from './problems.ts';
import {defineErrors, defineRoutes, nothing} from './route.ts';

const activeFilters = searching.extend({active: flag.optional()});
export type ActiveFilters = z.output<typeof activeFilters>;

const region = z.object({id: stored.id, name: z.string(), active: z.boolean()});
export type Region = z.output<typeof region>;

const newRegion = z.object({clientId, name: text(60)});
export type NewRegion = z.output<typeof newRegion>;

const regionChanges = z.object({id, name: text(60).optional(), active: z.boolean().optional()});
export type RegionChanges = z.output<typeof regionChanges>;

export const regionRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/regions',
    summary: 'Regions by name',
    input: activeFilters,
    answer: pageOf(region),
  },
  create: {
    method: 'POST',
    path: '/regions',
    summary: 'Create a region',
    input: newRegion,
    answer: region,
  },
  update: {
    method: 'PATCH',
    path: '/regions/:id',
    summary: 'Rename or deactivate a region',
    input: regionChanges,
    answer: region,
  },
});

const product = z.object({
  id: stored.id,
  partNumber: z.string(),
  name: z.string(),
  category: z.string(),
  vehicleFit: z.string(),
  imageUrl: z.string().nullable(),
  active: z.boolean(),
});
export type Product = z.output<typeof product>;

export const productFields = z.object({
  partNumber: text(40),
  name: text(150),
  category: text(60),
  vehicleFit: freeText(500),
  imageUrl: clearable(mediaUrl),
});

const newProduct = productFields.extend({clientId});
export type NewProduct = z.output<typeof newProduct>;

const productChanges = productFields.extend({active: z.boolean()}).partial().extend({id});
export type ProductChanges = z.output<typeof productChanges>;

export const productRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/products',
    summary: 'Products by part number',
    input: activeFilters,
    answer: pageOf(product),
  },
  get: {method: 'GET', path: '/products/:id', summary: 'One product', input: byId, answer: product},
  create: {
    method: 'POST',
    path: '/products',
    summary: 'Create a product',
    input: newProduct,
    answer: product,
  },
  update: {
    method: 'PATCH',
    path: '/products/:id',
    summary: 'Change or withdraw a product',
    input: productChanges,
    answer: product,
  },
});

const price = z.object({
  productId: stored.id,
  regionId: stored.id,
  unitPrice: money,
  mrp: money,
  updatedAt: stored.instant,
});
export type Price = z.output<typeof price>;

const priceKey = z.object({productId: id, regionId: id});
export type PriceKey = z.output<typeof priceKey>;

const newPrice = priceKey
  .extend({unitPrice: amount, mrp: amount})
  .refine(({unitPrice, mrp}) => unitPrice <= mrp, failsWith('price_above_mrp', 'unitPrice'));
export type NewPrice = z.output<typeof newPrice>;

const priceFilters = paging.extend({productId: id.optional(), regionId: id.optional()});
export type PriceFilters = z.output<typeof priceFilters>;

export const priceRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/prices',
    summary: 'Prices of a product or region',
    input: priceFilters,
    answer: pageOf(price),
  },
  set: {
    method: 'PUT',
    path: '/prices',
    summary: "Set a product's price in a region",
    input: newPrice,
    answer: price,
  },
  withdraw: {
    method: 'DELETE',
    path: '/prices',
    summary: 'Withdraw a price, which hides the product in that region',
    input: priceKey,
    answer: nothing,
  },
});

const catalogueItem = product.omit({active: true}).extend({unitPrice: money, mrp: money});
export type CatalogueItem = z.output<typeof catalogueItem>;

/** Salesmen and admins name the retailer whose prices they want. */
const buyer = z.object({retailerId: id.optional()});
export type Buyer = z.output<typeof buyer>;

const catalogueFilters = searching.extend({...buyer.shape, category: freeText(60).optional()});
export type CatalogueFilters = z.output<typeof catalogueFilters>;

export const catalogueRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/catalogue',
    summary: "Parts on sale in a retailer's region, by part number",
    input: catalogueFilters,
    answer: pageOf(catalogueItem),
  },
  version: {
    method: 'GET',
    path: '/catalogue/version',
    summary: "A value that changes whenever the region's catalogue does",
    input: buyer,
    answer: z.object({regionId: stored.id, version: z.string()}),
  },
});

export const catalogueErrors = defineErrors({
  region_name_in_use: [409, 'A region with this name already exists.'],
  region_inactive: [422, 'This region has been deactivated.'],
  part_number_in_use: [409, 'Another part already has this part number.'],
  retailer_required: [400, 'Choose a retailer.'],
});
