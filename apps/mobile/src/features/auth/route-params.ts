export type AuthRouteParams = {
  SignIn: undefined;
  CreateStore: undefined;
};
