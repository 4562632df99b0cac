import type { Clock } from '../clock';
import { parseConfig } from '../config';
import { connectDatabase } from '../database/connection';
import { createLogger } from '../logger';
import { authCommands } from '../modules/auth/commands';
import { catalogCommands } from '../modules/catalog/commands';
import { storeCommands } from '../modules/stores/commands';
import { syncCommands } from '../modules/sync/commands';
import type { Command, CommandContext } from './command';

const commands: Command[] = [
  ...storeCommands,
  ...authCommands,
  ...syncCommands,
  ...catalogCommands,
];

interface CommandLineDependencies {
  environment: NodeJS.ProcessEnv;
  clock: Clock;
  output: CommandContext['output'];
}

export async function runCommandLine(
  args: string[],
  { environment, clock, output }: CommandLineDependencies,
): Promise<void> {
  const commandName = args.slice(0, 2).join(' ');
  const command = commands.find(({ name }) => name === commandName);
  if (['', 'help'].includes(commandName) || args.includes('--help') || args.includes('-h')) {
    return output.log(formatHelp(command ? [command] : commands));
  }
  if (!command) throw new Error(`Unknown command "${commandName}".\n\n${formatHelp(commands)}`);

  const config = parseConfig(environment);
  const database = await connectDatabase(config, createLogger(config.logLevel));
  try {
    await command.run({ database, config, output, now: clock.getTimestamp() }, args.slice(2));
  } finally {
    await database.$client.end();
  }
}

function formatHelp(listedCommands: Command[]): string {
  const entries = listedCommands.map(({ name, usage, description }) => {
    const synopsis = usage ? `${name} ${usage}` : name;
    return `  ${synopsis}\n      ${description.replaceAll('\n', '\n      ')}`;
  });
  return ['Usage: npm run admin -- <command>', ...entries].join('\n\n');
}
