let idCount = 0;

/** Replaces UUIDv7, whose random bits would change the order of rows between two runs of a seed. */
export function generateSequentialId(): string {
  return `00000000-0000-7000-8000-${String(++idCount).padStart(12, '0')}`;
}

export function resetSequentialIds(): void {
  idCount = 0;
}
