import path from 'node:path';
import type { FileOutcome } from '../services/import/import-files';
import { counted, describeNote } from '../services/import/notes';

const NOTES_SHOWN = 10;

const sum = (counts: number[]) => counts.reduce((total, count) => total + count, 0);

/** Prints one file's outcome. A failure goes to standard error. */
export function printOutcome(label: string, { imported, notes, failure }: FileOutcome): void {
  const print = failure ? console.error : console.log;
  print(`${label}: ${failure ? `nothing imported. ${failure}` : `${counted(imported, 'row')} imported`}`);
  for (const note of notes.slice(0, NOTES_SHOWN)) print(`  ${describeNote(note)}`);
  if (notes.length > NOTES_SHOWN) print(`  and ${counted(notes.length - NOTES_SHOWN, 'other reason')}`);
}

export function printTotals(outcomes: FileOutcome[]): void {
  const stored = outcomes.filter(({ failure }) => !failure);
  const imported = sum(stored.map((outcome) => outcome.imported));
  const skipped = sum(stored.flatMap(({ notes }) => notes).map((note) => (note.skipped ? note.count : 0)));
  console.log(
    `${counted(imported, 'row')} imported from ${counted(stored.length, 'file')}, ${counted(skipped, 'row')} skipped`,
  );

  const failed = outcomes.filter(({ failure }) => failure).map(({ file }) => path.basename(file));
  if (failed.length > 0) console.error(`${counted(failed.length, 'file')} failed: ${failed.join(', ')}`);
}
