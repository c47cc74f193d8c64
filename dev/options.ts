import { existsSync } from 'node:fs';
import path from 'node:path';
import { SetupError, validate } from '@tidebell/server/lib/errors';
import { resolveTyped } from '@tidebell/server/lib/process';
import { Command } from 'commander';
import { z } from 'zod';

const schema = z.object({
  replay: z.string().optional(),
  stamp: z.enum(['start', 'end']),
  speed: z.coerce.number().positive().max(10_000),
  reset: z.boolean(),
  app: z.boolean(),
});

export function readOptions() {
  const command = new Command('npm run dev --')
    .description('Start the API and the app on a simulated market')
    .option('--replay <folder>', 'import FOLDER/day and play FOLDER/1m instead')
    .option('--stamp <edge>', "whether the replay's minutes are stamped at their start or end", 'start')
    .option('--speed <times>', 'how much faster than life the replay runs', '10')
    .option('--reset', 'drop the development database and seed it again', false)
    .option('--no-app', 'start only the API');
  const { replay, stamp, speed, ...rest } = validate(schema, command.parse().opts());
  if (!replay) return { ...rest, replay: undefined };

  const folder = resolveTyped(replay);
  if (!existsSync(path.join(folder, '1m'))) throw new SetupError(`${folder} has no 1m folder of minute bars to replay`);
  return { ...rest, replay: { folder, stamp, speed } };
}
