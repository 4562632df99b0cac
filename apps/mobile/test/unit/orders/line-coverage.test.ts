import { calculateLineCoverage } from '@/features/customer-orders/line-coverage';

const WAITING_LINES = [
  { id: 'older', qty: 2, reserved: 0 },
  { id: 'newer', qty: 2, reserved: 0 },
];

it.each([
  ['sent', null, [0, 1]],
  ['draft', null, [2, 2]],
  ['closed', null, [2, 2]],
  ['draft', 'newer', [2, 0]],
])(
  'with 3 copies on a %s order linked to %s, uncoveredQty is %j',
  (status, customerOrderLineId, expected) => {
    const incomingLines = [{ status, customerOrderLineId, qtyOrdered: 3, qtyReceived: 0 }];

    const coverages = WAITING_LINES.map((line) =>
      calculateLineCoverage(line, WAITING_LINES, incomingLines),
    );

    expect(coverages.map((coverage) => coverage.uncoveredQty)).toEqual(expected);
  },
);
