/** Compares by code unit, so that the phone and the server agree whatever their locales. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

interface CreatedRow {
  id: string;
  createdAt: string;
}

export function compareByCreation(left: CreatedRow, right: CreatedRow): number {
  return compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id);
}
