import type {Kysely} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('region')
    .addColumn('code', 'text', column => column.primaryKey())
    .addColumn('level', 'integer', column => column.notNull())
    .addColumn('parentCode', 'text')
    .addColumn('name', 'text', column => column.notNull())
    .execute();
}
