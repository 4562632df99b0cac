import { ScanGate } from '@/features/scanning/scan-gate';

const FRAME_INTERVAL_MS = 50;

/** Reports `codes` on every frame for `durationMs`, and returns the number of accepted scans. */
function holdCodes(gate, codes, durationMs) {
  let scanCount = 0;
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
    jest.advanceTimersByTime(FRAME_INTERVAL_MS);
    scanCount += codes.filter((code) => gate.acceptRead(code)).length;
  }
  return scanCount;
}

describe('ScanGate', () => {
  it('ignores a single read', () => {
    expect(new ScanGate().acceptRead('A')).toBe(false);
  });

  it('accepts a code that is held for 3 s once', () => {
    expect(holdCodes(new ScanGate(), ['A'], 3000)).toBe(1);
  });

  it('accepts each of two visible codes once', () => {
    expect(holdCodes(new ScanGate(), ['A', 'B'], 3000)).toBe(2);
  });

  it.each([
    [700, 0],
    [800, 1],
  ])('after an absence of %d ms accepts %d more scans', (absenceMs, expectedScanCount) => {
    const gate = new ScanGate();
    holdCodes(gate, ['A'], 200);

    jest.advanceTimersByTime(absenceMs);

    expect(holdCodes(gate, ['A'], 200)).toBe(expectedScanCount);
  });
});
