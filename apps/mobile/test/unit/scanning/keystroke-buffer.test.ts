import { KeystrokeBuffer } from '@/features/scanning/keystroke-buffer';

function submitText(buffer, text) {
  buffer.recordTextChange(text);
  return buffer.takeScan(text);
}

describe('KeystrokeBuffer', () => {
  it.each([
    ['another code in a cleared field', '222', '222'],
    ['the same code in a cleared field', '111', '111'],
    ['another code in an uncleared field', '111222', '222'],
    ['the same code in an uncleared field', '111111', '111'],
  ])('reads %s', (_description, secondText, expectedScan) => {
    const buffer = new KeystrokeBuffer();
    submitText(buffer, '111');

    expect(submitText(buffer, secondText)).toBe(expectedScan);
  });

  it('reads nothing from a second Enter in an uncleared field', () => {
    const buffer = new KeystrokeBuffer();
    submitText(buffer, '111');

    expect(buffer.takeScan('111')).toBe('');
  });
});
