import { parseArgs } from 'node:util';
import type { z } from 'zod';
import type { Config } from '../config';
import type { Database } from '../database/connection';

export interface CommandContext {
  database: Database;
  config: Config;
  now: string;
  output: Pick<Console, 'log' | 'table'>;
}

export interface Command {
  /** A noun and a verb: `store list`. */
  name: string;
  /** The arguments after `name`, as the help text shows them. */
  usage?: string;
  description: string;
  run(context: CommandContext, args: string[]): Promise<void>;
}

/** Parses `--name value` pairs, one per key of `schema`. Any other argument is an error. */
export function parseOptions<Schema extends z.ZodObject>(
  args: string[],
  schema: Schema,
): z.output<Schema> {
  const options = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, { type: 'string' as const }]),
  );
  const { values } = parseArgs({ args, options });
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const name = String(issue?.path[0]);
  if (values[name] === undefined) throw new Error(`--${name} is required`);
  throw new Error(`--${name}: ${issue?.message}, received "${values[name]}"`);
}
