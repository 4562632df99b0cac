export const countRoutes = <></>;
