import { isDeepStrictEqual } from 'node:util';
import { TABLE_NAMES, type Row, type TableName } from '@spineout/logic';
import { expect } from 'vitest';
import type { Phone } from '../support/phone';
import type { Simulation } from '../support/simulation';
import { indexById, type ServerRows } from './server-rows';

/** Returns the rows that only one side has, or that differ. */
export async function listRowDifferences(phone: Phone, serverRows: ServerRows) {
  const differences = [];
  for (const table of TABLE_NAMES) {
    const phoneRowsById = indexById(await phone.selectRows(table));
    const serverRowsById = indexById<Row<TableName>>(serverRows[table]);
    for (const id of new Set([...phoneRowsById.keys(), ...serverRowsById.keys()])) {
      const phoneRow = phoneRowsById.get(id);
      const serverRow = serverRowsById.get(id);
      if (!isDeepStrictEqual(phoneRow, serverRow)) differences.push({ table, phoneRow, serverRow });
    }
  }
  return differences;
}

export async function checkReplicas({ clients }: Simulation, rows: ServerRows): Promise<void> {
  for (const { phone } of clients) {
    const { email } = phone.account;
    expect(await phone.readOutbox(), `outbox of ${email}`).toEqual([]);
    expect(await listRowDifferences(phone, rows), `differing rows of ${email}`).toEqual([]);
  }
}
