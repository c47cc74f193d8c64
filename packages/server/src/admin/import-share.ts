import { once } from 'node:events';
import { runCommand } from '../lib/process';
import type { ImportTask } from '../services/import/import-files';
import { importService } from '../services/import/import.service';
import { withStore } from './with-store';

// The entry of a process that `importAcrossCores` starts: it imports its share of a folder and reports each file.

const [task] = (await once(process, 'message')) as [ImportTask];

await runCommand(() => withStore((store) => importService(store).run(task, (outcome) => process.send?.(outcome))));
