import { Command } from 'commander';
import { runCommand } from '../lib/process';
import { importCommand } from './import.command';

const program = new Command('npm run admin --').description('Operate the Tidebell database at DATABASE_URL');
program.addCommand(importCommand);

// These bring in the server's code, and an import starts its other processes before it waits for that.
if (process.argv[2] !== 'import') {
  const { grantCommand } = await import('./grant.command');
  const { modelCommands } = await import('./model.command');
  for (const command of [grantCommand, ...modelCommands]) program.addCommand(command);
}

await runCommand(() => program.parseAsync());
