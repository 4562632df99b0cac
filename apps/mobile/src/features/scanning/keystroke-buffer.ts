/**
 * Splits the text of a hardware scanner's input into scans. The native field ignores a clear that
 * races with a keystroke, so its text can still start with scans that were already submitted.
 */
export class KeystrokeBuffer {
  private submittedText = '';

  recordTextChange(text: string): void {
    const isExtended =
      text.length > this.submittedText.length && text.startsWith(this.submittedText);
    if (!isExtended) this.submittedText = '';
  }

  /** Returns the part of `text` that was typed since the previous call. */
  takeScan(text: string): string {
    const scan = text.startsWith(this.submittedText) ? text.slice(this.submittedText.length) : text;
    this.submittedText = text;
    return scan.trim();
  }
}
