import type { TestMember } from './accounts';

export const EMMA_ISBN = '9780141439587';
export const EYRE_ISBN = '9780141441146';

export function uploadFile(member: TestMember, path: string, content: string | Buffer, options?) {
  const request = member.client.post(path).attach('file', Buffer.from(content), 'file.csv');
  return options ? request.field('options', JSON.stringify(options)) : request;
}

export function importProducts(member: TestMember, lines: string[], options?) {
  return importLines(member, '/imports/products', lines, options);
}

export function importSales(member: TestMember, lines: string[], options?) {
  return importLines(member, '/imports/sales', lines, options);
}

async function importLines(member: TestMember, path: string, lines: string[], options?) {
  const { body } = await uploadFile(member, path, lines.join('\n'), options).expect(200);
  return body;
}
