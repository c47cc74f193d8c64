import { Command } from 'commander';
import { runCommand } from '../lib/process';
import { grantCommand } from './grant.command';
import { importCommands } from './import.command';
import { modelCommands } from './model.command';

const program = new Command('npm run admin --').description('Operate the Tidebell database at DATABASE_URL');
for (const command of [...importCommands, grantCommand, ...modelCommands]) program.addCommand(command);

await runCommand(() => program.parseAsync());
