import {Command} from 'commander';
import {openContext} from '../context';
import {refresh} from '../market/refresh';
import {levelOf} from '../market/regionCodes';
import {readSettings} from '../settings';

export const refreshCommand = new Command('refresh')
  .description('rebuild reports from the store service')
  .argument('[code...]', 'provinces, districts or dongs; none for the country')
  .action(async (codes: string[]) => {
    const malformed = codes.find(code => !levelOf(code));
    if (malformed !== undefined) {
      throw new Error(
        `${JSON.stringify(malformed)} is not a region code of 2, 5 or 8 digits`,
      );
    }
    const settings = readSettings(process.env);
    if (!settings.STORE_API_KEY) {
      throw new Error(
        'STORE_API_KEY is not set; without a key, load files with sba import',
      );
    }
    const context = await openContext(settings);
    if (settings.LOG_LEVEL === 'info') {
      // The progress lines say the same.
      context.log.level = 'warn';
    }
    try {
      await refresh(context, codes, line => console.log(line));
    } finally {
      await context.db.destroy();
    }
  });
