export const orderRoutes = <></>;
