export interface Shop {
  retailerId: string;
  /** Left out where retailers act for themselves. */
  shopName?: string;
}

export interface ShopSheetProps extends Shop {
  onClose(): void;
}
