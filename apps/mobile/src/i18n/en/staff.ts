export const staff = {
  title: 'Staff',
  memberTitle: 'Team member',
  roles: { admin: 'Administrator', staff: 'Staff' },
  roleDescriptions: {
    admin: 'Also edits prices, approves orders, applies counts and manages staff.',
    staff: 'Looks up stock, sells, drafts orders, receives deliveries and counts.',
  },
  sections: {
    active: 'Team',
    deactivated: 'Deactivated',
    invites: 'Open invites',
    role: 'Role',
    access: 'Access',
  },
  you: 'You',
  adminOnlyHint: 'Only an administrator can invite or deactivate staff.',
  lastSynced: 'Last synced',
  neverSynced: 'Not yet',
  ownAccountHint: 'Another administrator can change your role or deactivate your account.',
  roleChange: {
    admin: {
      title: 'Make {{name}} an administrator?',
      message: 'They will be able to change everything, including your own role.',
    },
    staff: {
      title: 'Change {{name}} to staff?',
      message:
        'They will no longer edit prices, approve orders or manage staff. Codes they created stop working.',
    },
    confirm: 'Change role',
    done: 'Role changed',
  },
  deactivation: {
    action: 'Deactivate',
    title: 'Deactivate {{name}}?',
    message:
      'They are signed out at once, and their past work is kept. Changes still on their phone can’t be sent unless you reactivate them.',
    status: 'Deactivated',
    done: '{{name}} can no longer sign in',
  },
  reactivation: { action: 'Reactivate', done: '{{name}} can sign in again' },
  code: { share: 'Share code', validity: 'Works once, until {{date}} at {{time}}' },
  invite: {
    action: 'Invite someone',
    create: 'Create invite code',
    instructions:
      'They open Spineout, tap “I have a code” and enter it. Share it now: it isn’t shown again.',
    shareText:
      'Join {{storeName}} on Spineout. Open the app, tap “I have a code” and enter {{code}}',
    rowTitles: { admin: 'Administrator invite', staff: 'Staff invite' },
    dates: '{{createdAt}} · until {{expiresAt}}',
    empty: 'No open invites',
    emptyHint: 'An invite stays here until it’s used, revoked or expired.',
    revoke: 'Revoke',
    revokeTitle: 'Revoke this invite?',
    revokeMessage: 'Its code stops working at once. You can create a new one at any time.',
    revokeConfirm: 'Revoke invite',
    revoked: 'Invite revoked',
  },
  signInCode: {
    title: 'Sign-in code',
    hint: 'For a forgotten password',
    message: 'The code lets {{name}} choose a new password. It replaces any earlier code.',
    create: 'Create sign-in code',
    instructions:
      'They tap “Forgot password?” and enter it with a new password. Give it only to them: it opens their account.',
    shareText: 'To set a new Spineout password, tap “Forgot password?” and enter {{code}}',
  },
};

export const staffErrors = {
  last_admin: 'A store needs at least one active administrator.',
};
