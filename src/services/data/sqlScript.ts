import type { SqlStatement } from '../../ports/sql';
import { encodeParameter } from './sqlValues.web';

function toLiteral(value: string | number | null): string {
  if (typeof value !== 'string') return String(value);
  if (value.includes('\0')) throw new Error('An SQL text parameter must not contain U+0000.');
  return `'${value.replaceAll("'", "''")}'`;
}

function inlineParameters({ sql, parameters = [] }: SqlStatement): string {
  const fragments = sql.split('?');
  if (fragments.length !== parameters.length + 1) {
    throw new Error(`Got ${parameters.length} parameters for the statement: ${sql}`);
  }
  return String.raw({ raw: fragments }, ...parameters.map(encodeParameter).map(toLiteral));
}

/** Returns one SQL text that commits `statements`. Each `?` in them must be a placeholder. */
export function buildTransactionScript(statements: readonly SqlStatement[]): string {
  return ['BEGIN', ...statements.map(inlineParameters), 'COMMIT'].join(';\n');
}
