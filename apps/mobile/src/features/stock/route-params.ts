export type StockRouteParams = {
  Scanner: undefined;
  Sell: undefined;
  ProductDetail: { productId: string };
  ProductHistory: { productId: string };
  ProductCreate: { code?: string } | undefined;
  ProductEdit: { productId: string };
};
