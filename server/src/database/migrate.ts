import {Migrator, type Kysely} from 'kysely';
import * as revisions from './migrations/001-revisions';
import * as market from './migrations/002-market';
import * as content from './migrations/003-content';
import * as ads from './migrations/004-ads';
import type {Tables} from './tables';

export type Engine = 'sqlite' | 'postgres';

export async function migrate(
  db: Kysely<Tables>,
  engine: Engine,
): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: {
      getMigrations: async () => ({
        '001-revisions': revisions,
        '002-market': market,
        '003-content': {up: schema => content.up(schema, engine)},
        '004-ads': ads,
      }),
    },
  });
  const {error} = await migrator.migrateToLatest();
  const unknown = /migration (\S+) is missing/.exec(String(error));
  if (unknown) {
    throw new Error(
      `a newer release wrote it (migration ${unknown[1]}); upgrade sba or restore a backup`,
    );
  }
  if (error) {
    throw error;
  }
}
