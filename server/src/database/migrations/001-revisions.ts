import type {Kysely} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('revision')
    .addColumn('topic', 'text', column => column.primaryKey())
    .addColumn('revision', 'integer', column => column.notNull())
    .execute();
}
