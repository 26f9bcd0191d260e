import type {ColumnDefinitionBuilder, Kysely} from 'kysely';

type Modifier = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;
const key: Modifier = column => column.primaryKey();
const required: Modifier = column => column.notNull();

export async function up({schema}: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('region')
    .addColumn('code', 'text', key)
    .addColumn('level', 'integer', required)
    .addColumn('parentCode', 'text')
    .addColumn('name', 'text', required)
    .addColumn('retired', 'integer', column => column.notNull().defaultTo(0))
    .execute();
  await schema
    .createIndex('regionByParent')
    .on('region')
    .column('parentCode')
    .execute();
  await schema
    .createTable('regionList')
    .addColumn('parentCode', 'text', key)
    .addColumn('listedAt', 'bigint', required)
    .execute();
  await schema
    .createTable('category')
    .addColumn('subCode', 'text', key)
    .addColumn('subName', 'text', required)
    .addColumn('mainCode', 'text', required)
    .addColumn('mainName', 'text', required)
    .execute();
  await schema
    .createTable('snapshot')
    .addColumn('dongCode', 'text', key)
    .addColumn('dataDate', 'text', required)
    .addColumn('totalStores', 'integer', required)
    .addColumn('fetchedAt', 'bigint', required)
    .addColumn('source', 'text', required)
    .addColumn('sectors', 'text', required)
    .addColumn('subCategories', 'text', required)
    .execute();
  await schema
    .createTable('build')
    .addColumn('code', 'text', key)
    .addColumn('owner', 'text', required)
    .addColumn('leasedUntil', 'bigint', required)
    .addColumn('pagesDone', 'integer', required)
    .addColumn('pagesTotal', 'integer', required)
    .addColumn('finishedAt', 'bigint')
    .execute();
  await schema
    .createTable('serviceDay')
    .addColumn('day', 'text', key)
    .addColumn('calls', 'integer', required)
    .addColumn('quotaSpent', 'integer', required)
    .execute();
  await schema
    .createTable('refreshRun')
    .addColumn('target', 'text', key)
    .addColumn('startedAt', 'bigint', required)
    .execute();
}
