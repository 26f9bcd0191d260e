import type {ColumnDefinitionBuilder, Kysely} from 'kysely';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull();
const counter = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().defaultTo(0);

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('deviceInstall')
    .addColumn('deviceId', 'text', column => column.primaryKey())
    .addColumn('firstSeen', 'text', required)
    .execute();
  await db.schema
    .createTable('ad')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('imageUrl', 'text', required)
    .addColumn('linkUrl', 'text', required)
    .addColumn('altText', 'text', required)
    .addColumn('startsAt', 'text')
    .addColumn('endsAt', 'text')
    .addColumn('published', 'integer', required)
    .addColumn('dailyCap', 'integer', required)
    .addColumn('showings', 'bigint', counter)
    .addColumn('taps', 'bigint', counter)
    .addColumn('reports', 'bigint', counter)
    .addColumn('version', 'integer', required)
    .execute();
  await db.schema
    .createTable('adShowing')
    .addColumn('day', 'text', required)
    .addColumn('deviceId', 'text', required)
    .addColumn('adId', 'text', column =>
      column.notNull().references('ad.id').onDelete('cascade'),
    )
    .addColumn('showings', 'integer', counter)
    .addColumn('taps', 'integer', counter)
    .addColumn('reports', 'integer', counter)
    .addPrimaryKeyConstraint('adShowingKey', ['day', 'deviceId', 'adId'])
    .execute();
  await db.schema
    .createTable('crashGroup')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('kind', 'text', required)
    .addColumn('stack', 'text', required)
    .addColumn('crashes', 'integer', counter)
    .addColumn('firstSeen', 'text', required)
    .addColumn('lastSeen', 'text', required)
    .execute();
  await db.schema
    .createTable('crashInstall')
    .addColumn('groupId', 'text', column =>
      column.notNull().references('crashGroup.id').onDelete('cascade'),
    )
    .addColumn('deviceId', 'text', required)
    .addPrimaryKeyConstraint('crashInstallKey', ['groupId', 'deviceId'])
    .execute();
}
