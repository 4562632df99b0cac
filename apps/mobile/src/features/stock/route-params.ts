export type StockRouteParams = {
  Scanner: undefined;
  Sell: undefined;
  /** `isInBasket` hides the stock actions, because Sell one would sell that copy a second time. */
  ProductDetail: { productId: string; isInBasket?: boolean };
  ProductHistory: { productId: string };
  ProductCreate: { code?: string } | undefined;
  ProductEdit: { productId: string };
};
