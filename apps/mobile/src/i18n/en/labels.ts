export const labels = {
  title: 'Labels',
  print: 'Print labels',
  labelCount_one: '{{count, number}} label',
  labelCount_other: '{{count, number}} labels',
  sheetCount_one: '{{count, number}} sheet',
  sheetCount_other: '{{count, number}} sheets',
  empty: 'No labels yet',
  sheet: 'Label sheet',
  sheetNames: { A4: 'A4, {{qty}} labels', LETTER: 'US Letter, {{qty}} labels' },
  sheetDetails:
    'Avery {{templateNumber}} · {{widthMm, number(maximumFractionDigits: 1)}} × {{heightMm, number}} mm',
  start: 'Start at',
  startHint: 'On a partly used sheet, tap the first label that is still there.',
  position: 'Row {{row}}, column {{column}}',
  printHint: 'Print at actual size (100%), not “fit to page”. The PDF needs a connection.',
  tooMany: 'Print up to {{limit, number}} labels at a time.',
  share: 'Print or share PDF',
};
