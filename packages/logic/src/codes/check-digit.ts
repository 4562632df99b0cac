/** Appends the GS1 check digit that EAN-13, EAN-8 and UPC-A share. */
export function appendCheckDigit(digits: string): string {
  let weightedSum = 0;
  for (let offsetFromEnd = 0; offsetFromEnd < digits.length; offsetFromEnd++) {
    const weight = offsetFromEnd % 2 === 0 ? 3 : 1;
    weightedSum += weight * Number(digits[digits.length - 1 - offsetFromEnd]);
  }
  return digits + String((10 - (weightedSum % 10)) % 10);
}

export function hasValidCheckDigit(code: string): boolean {
  return appendCheckDigit(code.slice(0, -1)) === code;
}

export function hasValidIsbn10CheckDigit(isbn10: string): boolean {
  let weightedSum = 0;
  for (const [index, character] of [...isbn10].entries()) {
    weightedSum += (10 - index) * (character === 'X' ? 10 : Number(character));
  }
  return weightedSum % 11 === 0;
}
