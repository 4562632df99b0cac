export const scanning = {
  title: 'コードで照会',
  scanBarcode: 'バーコードをスキャン',
  scanAgain: '再スキャン',
  typeCode: 'コード入力',
  typeAnotherCode: '別のコードを入力',
  searchInstead: '書名・著者で検索',
  codeLabel: 'ISBN・JANコード',
  codePlaceholder: '978…',
  appendX: 'X',
  lookUp: '照会',
  torchOn: 'ライトをつける',
  torchOff: 'ライトを消す',
  allowCamera: 'カメラを使う',
  openSettings: '設定を開く',
  unknownCode: '未登録の商品です',
  unknownCodeHint: 'コードを確認するか、商品を登録してください。',
  unknownTitles: { book: '新しい書籍', merchandise: '新しい商品' },
  codeErrors: {
    invalid_check_digit: 'チェックデジットが正しくありません。',
    invalid_format: 'コードは8桁、10桁、12桁、13桁のいずれかです。',
    price_code: '下段の価格バーコードです。978で始まる上段を読み取ってください。',
  },
  cameraProblems: {
    undetermined: {
      title: 'カメラでスキャン',
      message: 'バーコードは端末内で読み取ります。画像の保存や送信は行いません。',
    },
    denied: {
      title: 'カメラの許可が必要です',
      message: '端末の設定でカメラを許可するか、下にコードを入力してください。',
    },
    noDevice: {
      title: 'カメラが見つかりません',
      message: '下にコードを入力するか、Bluetoothスキャナーをお使いください。',
    },
    failed: {
      title: 'カメラを起動できません',
      message:
        'ほかのアプリが使用中の可能性があります。再試行するか、下にコードを入力してください。',
    },
  },
};
