import fc from 'fast-check';
import initSqlJs from 'sql.js';

import { runTransaction } from '../../../src/services/data/sqlTransaction.web';
import { decodeRow } from '../../../src/services/data/sqlValues.web';

let database;

beforeEach(async () => {
  database = new (await initSqlJs()).Database();
  database.exec('CREATE TABLE items (value)');
});

const connection = { execAsync: async (script) => void database.exec(script) };

const buildInsert = (value) => ({ sql: 'INSERT INTO items VALUES (?)', parameters: [value] });

function readValues() {
  const rows = database.exec('SELECT value FROM items')[0]?.values ?? [];
  return rows.map(([value]) => decodeRow({ value }).value);
}

it('stores every parameter as it is', () => {
  const sqlText = fc.string({ unit: fc.constantFrom(...'\'";?-/*\\$\n ü😀') });
  const parameter = fc.oneof(sqlText, fc.integer(), fc.uint8Array(), fc.constant(null));
  return fc.assert(
    fc.asyncProperty(fc.array(parameter), async (values) => {
      await runTransaction(connection, [{ sql: 'DELETE FROM items' }, ...values.map(buildInsert)]);
      expect(readValues()).toEqual(values);
    }),
    { seed: 1 },
  );
});

it('stores nothing if a later statement fails', async () => {
  const statements = [buildInsert('first'), { sql: 'DELETE FROM missing' }];

  await expect(runTransaction(connection, statements)).rejects.toThrow('no such table');

  expect(readValues()).toEqual([]);
});

it('refuses a text with U+0000, which would end the script', async () => {
  await expect(runTransaction(connection, [buildInsert('a\0b')])).rejects.toThrow('U+0000');
});

it('refuses a statement whose parameters do not match its placeholders', async () => {
  const statement = { sql: 'INSERT INTO items VALUES (?)' };

  await expect(runTransaction(connection, [statement])).rejects.toThrow('0 parameters');
});
