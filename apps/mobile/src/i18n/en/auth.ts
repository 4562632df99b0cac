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
  taxRate: 'Usual tax rate',
  accountSection: 'Your account',
  displayName: 'Your name',
  signOutReasons: {
    expired:
      'You were signed out. Unsent changes are kept and will be sent when you sign in again.',
    storeDeleted: 'This store has been deleted, and its data was removed from this phone.',
  },
};

export const authErrors = {
  unauthenticated: 'You were signed out. Sign in again.',
  invalid_credentials: 'The e-mail or password isn’t right.',
  email_taken: 'This e-mail already has an account. Sign in instead.',
  store_deleted: 'This store has been deleted.',
};
