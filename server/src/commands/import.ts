import {resolve} from 'node:path';
import {Command} from 'commander';
import {parseMonth} from '../import/dataMonth';
import type {ImportOptions} from '../import/importFiles';
import {importInThread, type Progress} from '../import/importThread';
import {describeOutcome, describeTotal, showCount} from '../import/summary';

// A terminal redraws one line; a log gets one for each quarter.
const {isTTY} = process.stdout;
const progressStep = isTTY ? 1 : 25;

function printProgress({name, percent}: Progress): void {
  const end = isTTY && percent < 100 ? '\r' : '\n';
  process.stdout.write(`Reading ${name} ${percent}%${end}`);
}

/** `npm run import` starts in the project's root, not where it was typed. */
function typedIn({npm_lifecycle_event, INIT_CWD}: NodeJS.ProcessEnv): string {
  return (npm_lifecycle_event === 'import' && INIT_CWD) || '.';
}

export const importCommand = new Command('import')
  .description("load the publisher's quarterly store files")
  .argument('<file...>', 'CSV files, or folders of them')
  .option(
    '--month <YYYYMM>',
    'the data month, if not that of the name',
    parseMonth,
  )
  .option('--force', 'load a file even if it looks partial')
  .action(async (args: string[], options: ImportOptions) => {
    const paths = args.map(path => resolve(typedIn(process.env), path));
    const outcomes = await importInThread(
      {...options, paths, progressStep},
      printProgress,
    );

    const [firstRefused] = outcomes.filter(outcome => 'refusal' in outcome);
    for (const outcome of outcomes) {
      if (outcomes.length > 1 || !firstRefused) {
        console.log(describeOutcome(outcome));
      }
    }
    console.log(describeTotal(outcomes));
    if (firstRefused) {
      const {length} = outcomes.filter(outcome => 'refusal' in outcome);
      const others = ` (${showCount(length, 'file')} refused in all)`;
      throw new Error(
        describeOutcome(firstRefused) + (length > 1 ? others : ''),
      );
    }
  });
