import {sql, type Kysely} from 'kysely';
import type {Engine} from '../migrate';

export async function up(db: Kysely<unknown>, engine: Engine): Promise<void> {
  await db.schema
    .createTable('image')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('contentType', 'text', column => column.notNull())
    .addColumn('bytes', engine === 'postgres' ? sql`bytea` : 'blob', column =>
      column.notNull(),
    )
    .execute();
}
