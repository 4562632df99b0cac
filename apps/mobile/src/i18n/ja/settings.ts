export const settings = {
  sections: { store: '店舗', management: '運営', phone: 'この端末', account: 'アカウント' },
  store: {
    title: '店舗情報',
    name: '店舗名',
    shortName: '店舗名',
    defaultTaxRate: '既定の税率',
    defaultTaxRateHint: '新しく登録する商品に適用されます。登録済みの商品は変わりません。',
    timeZone: 'タイムゾーン',
    timeZoneHint: '営業日の区切りに使われます。',
    currencyWarning: '金額は換算されません。数字はそのままで、通貨が{{currency}}になります。',
    saved: '店舗情報を保存しました',
  },
  timeZoneAreas: {
    Africa: 'アフリカ',
    America: '南北アメリカ',
    Antarctica: '南極',
    Arctic: '北極',
    Asia: 'アジア',
    Atlantic: '大西洋',
    Australia: 'オーストラリア',
    Europe: 'ヨーロッパ',
    Indian: 'インド洋',
    Pacific: '太平洋',
  },
  suppliers: '仕入先',
  syncStatus: '同期状況',
  appearance: '外観',
  appearances: { system: '自動', light: 'ライト', dark: 'ダーク' },
  language: '言語',
  systemLanguage: '自動',
  scanSound: 'スキャン音',
  password: {
    title: 'パスワードを変更',
    hint: 'この端末はログインしたままです。ほかの端末では新しいパスワードが必要になります。',
    current: '現在のパスワード',
    submit: '新しいパスワードを保存',
    changed: 'パスワードを変更しました',
  },
  deletion: {
    title: '店舗を削除',
    heading: '{{storeName}}を削除しますか？',
    message:
      '30日後に、商品・注文・棚卸・スタッフのアカウントがすべて完全に消去されます。それまでは通常どおり利用でき、管理者はいつでも申請を取り消せます。',
    passwordHint: '確認のため、パスワードを入力してください。',
    submit: '削除を申請',
    pendingHeading: '{{date}}に削除されます',
    pendingMessage:
      'この日に、{{storeName}}の商品・注文・棚卸・スタッフのアカウントがすべて完全に消去されます。',
    cancel: '削除を取り消す',
    cancelled: '削除を取り消しました',
    banner: 'この店舗は{{date}}に削除されます。',
    bannerAction: '確認',
  },
};

export const settingsErrors = {
  currency_decimals_differ:
    '小数点以下の桁数が異なる通貨には変更できません。入力済みの価格が変わってしまいます。',
};
