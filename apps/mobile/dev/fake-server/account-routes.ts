import { defineFakeRoute } from './fake-route';
import { MEMBER_IDS } from './fake-store';

export const accountRoutes = [
  // Any password is accepted. An e-mail address that starts with "staff" selects that role.
  defineFakeRoute('post', '/auth/login', ({ body }) => ({
    token: body.email.startsWith('staff') ? MEMBER_IDS.staff : MEMBER_IDS.admin,
  })),

  defineFakeRoute('post', '/auth/register', ({ store, body }) => {
    const { storeName, currency, defaultTaxRate } = body;
    store.updateStoreRow({ name: storeName, currency, defaultTaxRate });
    return { token: MEMBER_IDS.admin };
  }),

  defineFakeRoute('post', '/auth/logout', () => undefined),

  defineFakeRoute('get', '/me', ({ store, memberId }) => {
    const member = store.database.getRow('members', memberId);
    return {
      member,
      store: store.getStoreRow(),
      email: `${member.role}@spineout.example`,
      renewalInstructions: 'Renew from the Billing page of your store account.',
      renewalUrl: null,
      serverTime: new Date().toISOString(),
    };
  }),
];
