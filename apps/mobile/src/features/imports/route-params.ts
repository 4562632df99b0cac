export type ImportRouteParams = {
  ProductImport: undefined;
  SalesImport: undefined;
};
