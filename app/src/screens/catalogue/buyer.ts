/** Whose prices and cart a screen shows. A retailer buying for their own shop names none. */
export interface Buyer {
  regionId: string;
  retailerId?: string;
  shopName?: string;
}
