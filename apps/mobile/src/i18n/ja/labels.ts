export const labels = {
  title: 'ラベル',
  print: 'ラベルを印刷',
  labelCount_other: 'ラベル{{count, number}}枚',
  sheetCount_other: '{{count, number}}シート',
  empty: 'ラベルはまだありません',
  sheet: 'ラベル用紙',
  sheetNames: { A4: 'A4・{{qty}}面', LETTER: 'レター・{{qty}}面' },
  sheetDetails:
    'Avery {{templateNumber}}・{{widthMm, number(maximumFractionDigits: 1)}}\u00a0×\u00a0{{heightMm, number}}\u00a0mm',
  start: '印刷開始位置',
  startHint: '使いかけの用紙では、残っている最初のラベルをタップしてください。',
  position: '{{row}}段目・{{column}}列目',
  pricesIncludeTax: '税込価格で印刷',
  printHint:
    '「用紙に合わせる」ではなく、実際のサイズ（100%）で印刷してください。PDFの作成には接続が必要です。',
  tooMany: '一度に印刷できるのは{{limit, number}}枚までです。',
  share: 'PDFを印刷・共有',
};
