export type SettingsRouteParams = {
  StoreDetails: undefined;
  Staff: undefined;
  Member: { memberId: string };
  Subscription: undefined;
  SubscriptionNotice: undefined;
  ChangePassword: undefined;
  DeleteStore: undefined;
};
