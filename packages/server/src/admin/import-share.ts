import { once } from 'node:events';
import { runCommand } from '../lib/process';
import { importService, type ImportTask } from '../services/import/import.service';
import { withContext } from './with-context';

// The entry of a process that `importAcrossCores` starts: it imports its share of a folder and reports each file.

const [task] = (await once(process, 'message')) as [ImportTask];

await runCommand(() =>
  withContext((context) => importService(context).run(task, (outcome) => process.send?.(outcome))),
);
