import type { Role } from '@spineout/logic';
import { addDays } from 'date-fns/addDays';
import type { components } from '@/api/generated';
import { defineFakeRoute } from './fake-route';
import { MEMBER_IDS } from './fake-store';

const INVITE_ID = '00000000-0000-4000-8000-000000000004';

function getFutureTimestamp(dayCount: number): string {
  return addDays(new Date(), dayCount).toISOString();
}

function buildInvite(role: Role): components['schemas']['Invite'] {
  return {
    id: INVITE_ID,
    role,
    createdAt: new Date().toISOString(),
    expiresAt: getFutureTimestamp(7),
  };
}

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

  defineFakeRoute('post', '/auth/invite/accept', () => ({ token: MEMBER_IDS.staff })),
  defineFakeRoute('post', '/auth/sign-in-code/accept', () => ({ token: MEMBER_IDS.staff })),
  defineFakeRoute('post', '/auth/password', () => undefined),

  defineFakeRoute('get', '/invites', () => ({ invites: [buildInvite('staff')] })),
  defineFakeRoute('post', '/invites', ({ body }) => ({
    ...buildInvite(body.role),
    inviteCode: 'K7QM-2XHD-9RTB',
  })),
  defineFakeRoute('delete', '/invites/{id}', () => undefined),

  defineFakeRoute('get', '/members', ({ store }) => ({
    members: Object.entries(MEMBER_IDS).map(([role, id]) => ({
      ...store.database.getRow('members', id),
      email: `${role}@spineout.example`,
      lastSyncedAt: new Date().toISOString(),
    })),
  })),

  defineFakeRoute('patch', '/members/{id}', ({ store, pathParameter, body }) => {
    const member = { ...store.database.getRow('members', pathParameter), ...body };
    store.putRow('members', member);
    return member;
  }),

  defineFakeRoute('post', '/members/{id}/sign-in-code', () => ({
    signInCode: 'W4NP-8CZE-3GYA',
    expiresAt: getFutureTimestamp(1),
  })),

  defineFakeRoute('post', '/store/deletion-request', ({ store }) => {
    const purgeAt = getFutureTimestamp(30);
    store.updateStoreRow({ purgeAt });
    return { purgeAt };
  }),

  defineFakeRoute('delete', '/store/deletion-request', ({ store }) =>
    store.updateStoreRow({ purgeAt: null }),
  ),
];
