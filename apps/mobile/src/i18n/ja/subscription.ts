export const subscription = {
  title: 'ご契約',
  statuses: { active: '契約中', grace: '要更新', inactive: '利用停止' },
  headings: {
    active: 'ご契約は有効です',
    grace: '更新の時期です',
    inactive: 'ご契約が終了しました',
    suspended: 'ご契約は停止中です',
  },
  messages: {
    admin: {
      active: 'ご契約の更新は、アプリではなく店舗アカウントから行います。',
      grace:
        '現在はすべての機能をご利用いただけます。続けて使うには、店舗アカウントで更新してください。',
      inactive:
        'データは削除されていません。編集するには、店舗アカウントでご契約を更新してください。',
    },
    staff: {
      active: '更新は管理者が行います。',
      grace: '現在はすべての機能をご利用いただけます。管理者にお問い合わせください。',
      inactive:
        'データは残っていますが、編集にはご契約の更新が必要です。管理者にお問い合わせください。',
    },
  },
  store: '店舗',
  status: '状態',
  endDate: '終了日',
  graceEndDate: '猶予期限',
  unsentChanges_other:
    '{{count, number}}件の変更がこの端末に保存されており、更新後に送信されます。',
  howToRenew: '更新方法',
  defaultInstructions: '店舗名を添えて、Spineoutの店舗アカウントの提供元にお問い合わせください。',
  openStoreAccount: '店舗アカウントを開く',
  checkAgain: '再確認',
  afterRenewal: '更新が済んだら、「再確認」をタップしてください。',
  confirmedActive: '確認しました。ご契約は有効です。',
  notRenewed: '確認しました。まだ更新されていません。',
  viewSavedData: '保存データを見る',
  banners: {
    grace: '{{date}}までにご契約を更新してください。',
    inactive: '契約更新まで閲覧のみ',
    action: '詳細',
  },
};
