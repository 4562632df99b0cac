export const auth = {
  tagline: 'どの棚の一冊も、すぐわかる。',
  email: 'メールアドレス',
  emailPlaceholder: 'you@yourshop.example',
  password: 'パスワード',
  passwordHint: '{{limit}}文字以上',
  signIn: 'ログイン',
  signOut: 'ログアウト',
  createStore: '店舗を登録',
  createStoreHint: '登録した方が店舗の管理者になります。スタッフはあとから招待できます。',
  createStoreSubmit: '登録する',
  storeName: '店舗名',
  taxRate: '既定の税率',
  accountSection: 'アカウント情報',
  displayName: 'お名前',
  newPassword: '新しいパスワード',
  codePlaceholder: 'XXXX-XXXX-XXXX',
  haveCode: 'コードをお持ちの方',
  forgotPassword: 'パスワードを忘れた方',
  join: {
    title: '店舗に参加',
    hint: '管理者から受け取った招待コードを入力し、アカウントを作成してください。',
    code: '招待コード',
    submit: '参加する',
    haveSignInCode: 'パスワード再設定用のコードをお持ちの方',
  },
  reset: {
    title: 'パスワードの再設定',
    hint: '管理者にログインコードの発行を依頼してください。管理者は「設定」の「スタッフ」から発行できます。',
    soleAdminHint: '管理者がご自身だけの場合は、店舗アカウントの提供元にお問い合わせください。',
    code: 'ログインコード',
    submit: '保存してログイン',
  },
  signOutPrompt: {
    title: 'ログアウトしますか？',
    message: '再度ログインするには、パスワードとインターネット接続が必要です。',
    unsentMessage_other:
      '未送信の変更が{{count, number}}件あります。この端末に保存され、次回ログインしたときに送信されます。',
  },
  signOutReasons: {
    expired: 'ログアウトされました。未送信の変更は保存されており、再度ログインすると送信されます。',
    storeDeleted: 'この店舗は削除されたため、端末のデータも消去しました。',
  },
};

export const authErrors = {
  unauthenticated: 'ログアウトされました。もう一度ログインしてください。',
  invalid_credentials: 'メールアドレスまたはパスワードが正しくありません。',
  invalid_password: '現在のパスワードが正しくありません。',
  invalid_code:
    'コードが誤っているか、使用済みまたは期限切れです。使用済みの場合はパスワードでログインしてください。',
  email_taken: 'このメールアドレスは登録済みです。ログインしてください。',
  store_deleted: 'この店舗は削除されました。',
};
