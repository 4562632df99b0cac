export const auth = {
  tagline: 'Know what’s on every shelf.',
  email: 'E-mail',
  emailPlaceholder: 'you@yourshop.example',
  password: 'Password',
  passwordHint: 'At least {{limit}} characters.',
  signIn: 'Sign in',
  signOut: 'Sign out',
  createStore: 'Create a store',
  createStoreHint: 'You’ll be the store’s administrator, and can invite your staff afterwards.',
  createStoreSubmit: 'Create store',
  storeName: 'Store name',
  taxRate: 'Default tax rate',
  accountSection: 'Your account',
  displayName: 'Your name',
  newPassword: 'New password',
  codePlaceholder: 'XXXX-XXXX-XXXX',
  haveCode: 'I have a code',
  forgotPassword: 'Forgot password?',
  join: {
    title: 'Join a store',
    hint: 'Enter the invite code from your administrator, then set up your own account.',
    code: 'Invite code',
    submit: 'Join store',
    haveSignInCode: 'My code is for a forgotten password',
  },
  reset: {
    title: 'Reset password',
    hint: 'Ask an administrator for a sign-in code. They create it in Settings, under Staff.',
    soleAdminHint: 'If you’re the only administrator, ask whoever provides your store account.',
    code: 'Sign-in code',
    submit: 'Save and sign in',
  },
  signOutPrompt: {
    title: 'Sign out?',
    message: 'You’ll need your password and a connection to sign in again.',
    unsentMessage_one:
      '{{count, number}} change hasn’t been sent yet. It stays on this phone and is sent when you next sign in here.',
    unsentMessage_other:
      '{{count, number}} changes haven’t been sent yet. They stay on this phone and are sent when you next sign in here.',
  },
  signOutReasons: {
    expired:
      'You were signed out. Unsent changes are kept and will be sent when you sign in again.',
    storeDeleted: 'This store has been deleted, and its data was removed from this phone.',
  },
};

export const authErrors = {
  unauthenticated: 'You were signed out. Sign in again.',
  invalid_credentials: 'The e-mail or password isn’t right.',
  invalid_password: 'That isn’t your current password.',
  invalid_code:
    'This code is mistyped, used or expired. If you’ve already used it, sign in with your password.',
  email_taken: 'This e-mail already has an account. Sign in instead.',
  store_deleted: 'This store has been deleted.',
};
