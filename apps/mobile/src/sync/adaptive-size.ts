/** A batch or page size that halves on a timeout and doubles on a success. */
export class AdaptiveSize {
  value: number;

  constructor(
    private readonly minValue: number,
    private readonly maxValue: number,
  ) {
    this.value = maxValue;
  }

  /** Halves `attemptedSize`, which is below `value` if the failed request was not full. */
  decrease(attemptedSize = this.value): void {
    this.value = Math.max(this.minValue, Math.floor(attemptedSize / 2));
  }

  increase(): void {
    this.value = Math.min(this.maxValue, this.value * 2);
  }
}
