export const staff = {
  title: 'スタッフ',
  memberTitle: 'メンバー',
  roles: { admin: '管理者', staff: 'スタッフ' },
  roleDescriptions: {
    admin: '価格の編集、発注の承認、棚卸の反映、スタッフの管理も行えます。',
    staff: '在庫照会、販売、発注の下書き、入荷検品、棚卸を行えます。',
  },
  sections: {
    active: 'メンバー',
    deactivated: '停止中',
    invites: '招待中',
    role: '権限',
    access: 'ログインと利用',
  },
  you: '自分',
  adminOnlyHint: 'スタッフの招待と利用停止は、管理者のみ行えます。',
  lastSynced: '最終同期',
  neverSynced: '未同期',
  ownAccountHint: 'ご自身の権限の変更や利用停止は、ほかの管理者が行えます。',
  roleChange: {
    admin: {
      title: '{{name}}さんを管理者にしますか？',
      message: 'あなたの権限を含め、すべてを変更できるようになります。',
    },
    staff: {
      title: '{{name}}さんをスタッフにしますか？',
      message:
        '価格の編集、発注の承認、スタッフの管理ができなくなります。発行済みのコードも無効になります。',
    },
    confirm: '権限を変更',
    done: '権限を変更しました',
  },
  deactivation: {
    action: '利用を停止',
    title: '{{name}}さんの利用を停止しますか？',
    message:
      'すぐにログアウトされます。これまでの記録は残ります。端末にある未送信の変更は、利用を再開するまで送信できません。',
    status: '停止中',
    done: '{{name}}さんの利用を停止しました',
  },
  reactivation: { action: '利用を再開', done: '{{name}}さんの利用を再開しました' },
  code: { share: 'コードを共有', validity: '1回限り・{{date}} {{time}}まで有効' },
  invite: {
    action: 'スタッフを招待',
    create: '招待コードを発行',
    instructions:
      'Spineoutの「コードをお持ちの方」から入力してもらいます。再表示できないため、今すぐ共有してください。',
    shareText:
      'Spineoutの「{{storeName}}」への招待です。アプリの「コードをお持ちの方」から {{code}} を入力してください。',
    rowTitles: { admin: '管理者の招待', staff: 'スタッフの招待' },
    dates: '{{createdAt}} 発行 · {{expiresAt}}まで',
    empty: '招待中のコードはありません',
    emptyHint: '未使用で有効期限内の招待がここに表示されます。',
    revoke: '取り消す',
    revokeTitle: '招待の取り消し',
    revokeMessage: 'コードはすぐに無効になります。新しいコードはいつでも発行できます。',
    revokeConfirm: '招待を取り消す',
    revoked: '招待を取り消しました',
  },
  signInCode: {
    title: 'ログインコード',
    hint: 'パスワードを忘れたとき',
    message:
      '{{name}}さんが新しいパスワードを設定するためのコードです。以前のコードは無効になります。',
    create: 'ログインコードを発行',
    instructions:
      '「パスワードを忘れた方」から、新しいパスワードと一緒に入力してもらいます。このコードでログインできるため、必ず本人だけに渡してください。',
    shareText:
      'Spineoutの「パスワードを忘れた方」から {{code}} を入力して、新しいパスワードを設定してください。',
  },
};

export const staffErrors = {
  last_admin: '店舗には有効な管理者が1人以上必要です。',
};
