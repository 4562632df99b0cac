export const subscription = {
  title: 'Subscription',
  statuses: { active: 'Active', grace: 'Renewal due', inactive: 'Inactive' },
  headings: {
    active: 'Your subscription is active',
    grace: 'It’s time to renew',
    inactive: 'Your subscription has ended',
    suspended: 'Your subscription is inactive',
  },
  messages: {
    admin: {
      active: 'Renewal happens through your store account, outside the app.',
      grace:
        'Everything still works for now. Renew through your store account to keep it that way.',
      inactive: 'Nothing has been deleted. Renew through your store account to make changes again.',
    },
    staff: {
      active: 'Your administrator looks after renewal.',
      grace: 'Everything still works for now. Ask your administrator.',
      inactive: 'Nothing has been deleted, but changes need a renewal. Ask your administrator.',
    },
  },
  store: 'Store',
  status: 'Status',
  endDate: 'End date',
  graceEndDate: 'Read-only after',
  unsentChanges_one:
    '{{count, number}} change is saved on this phone and will be sent after renewal.',
  unsentChanges_other:
    '{{count, number}} changes are saved on this phone and will be sent after renewal.',
  howToRenew: 'How to renew',
  defaultInstructions:
    'To renew, contact the provider of your Spineout store account and give them your store name.',
  openStoreAccount: 'Open store account',
  checkAgain: 'Check again',
  afterRenewal: 'Once you’ve renewed, come back and tap “Check again”.',
  confirmedActive: 'Checked just now. The subscription is active.',
  notRenewed: 'Checked just now. It hasn’t been renewed yet.',
  viewSavedData: 'View saved data',
  banners: {
    grace: 'Subscription due by {{date}}.',
    inactive: 'Read-only until renewal.',
    action: 'Details',
  },
};
