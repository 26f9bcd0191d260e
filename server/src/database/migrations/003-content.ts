import {
  sql,
  type ColumnDefinitionBuilder,
  type CreateTableBuilder,
  type Kysely,
} from 'kysely';
import type {Engine} from '../migrate';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull();

export async function up(db: Kysely<unknown>, engine: Engine): Promise<void> {
  const table = (name: string): CreateTableBuilder<string, 'id'> =>
    db.schema
      .createTable(name)
      .addColumn('id', 'text', column => column.primaryKey());

  await table('image')
    .addColumn('contentType', 'text', required)
    .addColumn('bytes', engine === 'postgres' ? sql`bytea` : 'blob', required)
    .execute();
  await table('tip')
    .addColumn('title', 'text', required)
    .addColumn('thumbnailUrl', 'text', required)
    .addColumn('cards', 'text', required)
    .addColumn('published', 'integer', required)
    .addColumn('publishedAt', 'text')
    .addColumn('updatedAt', 'text', required)
    .addColumn('version', 'integer', required)
    .execute();
  await table('qa')
    .addColumn('category', 'text', required)
    .addColumn('question', 'text', required)
    .addColumn('lines', 'text', required)
    .addColumn('cautions', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('asOf', 'text', required)
    .addColumn('published', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addColumn('version', 'integer', required)
    .execute();
  await table('rates')
    .addColumn('config', 'text', required)
    .addColumn('checkedOn', 'text', required)
    .addColumn('edited', 'integer', required)
    .addColumn('version', 'integer', required)
    .execute();
  await table('starterItem').execute();
  await table('editorSession')
    .addColumn('expiresAt', 'text', required)
    .execute();
}
