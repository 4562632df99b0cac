export type AuthRouteParams = {
  SignIn: undefined;
  CreateStore: undefined;
  JoinStore: undefined;
  ResetPassword: undefined;
};
