export const settings = {
  sections: {
    store: 'Store',
    management: 'Business',
    phone: 'This phone',
    account: 'Account',
  },
  store: {
    title: 'Store details',
    name: 'Store name',
    shortName: 'Name',
    defaultTaxRate: 'Default tax rate',
    defaultTaxRateHint: 'New products start with this rate. Existing ones keep theirs.',
    timeZone: 'Time zone',
    timeZoneHint: 'Decides when the store’s day begins and ends.',
    currencyWarning: 'Prices aren’t converted. Every amount keeps its number, now in {{currency}}.',
    saved: 'Store details saved',
  },
  timeZoneAreas: {
    Africa: 'Africa',
    America: 'Americas',
    Antarctica: 'Antarctica',
    Arctic: 'Arctic',
    Asia: 'Asia',
    Atlantic: 'Atlantic Ocean',
    Australia: 'Australia',
    Europe: 'Europe',
    Indian: 'Indian Ocean',
    Pacific: 'Pacific Ocean',
  },
  suppliers: 'Suppliers',
  syncStatus: 'Sync status',
  appearance: 'Appearance',
  appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  language: 'Language',
  systemLanguage: 'Automatic',
  scanSound: 'Scan sound',
  password: {
    title: 'Change password',
    hint: 'You stay signed in here. Any other phone will ask for the new password.',
    current: 'Current password',
    submit: 'Save new password',
    changed: 'Password changed',
  },
  deletion: {
    title: 'Delete store',
    heading: 'Delete {{storeName}}?',
    message:
      'After 30 days, every product, order, count and staff account is erased for good. Until then the store works as usual, and any administrator can cancel.',
    passwordHint: 'Enter your password to confirm.',
    submit: 'Request deletion',
    pendingHeading: 'Scheduled for {{date}}',
    pendingMessage:
      'On that day every product, order, count and staff account of {{storeName}} is erased for good.',
    cancel: 'Keep this store',
    cancelled: 'Deletion cancelled',
    banner: 'This store will be deleted on {{date}}.',
    bannerAction: 'Review',
  },
};

export const settingsErrors = {
  currency_decimals_differ:
    'This currency has a different number of decimals, so it would change the prices you’ve entered.',
};
