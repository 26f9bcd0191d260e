import type {Kysely} from 'kysely';
import type {Db} from '../database/open';
import type {Kind} from './kinds';
import type {EditedRow} from './tables';

/** Kysely cannot type a query on a table that is chosen at run time. */
export const editedTables = (db: Db): Kysely<Record<string, EditedRow>> =>
  db as unknown as Kysely<Record<string, EditedRow>>;

/** Adds a first version, and tells whether the id was still free. */
export async function insertRow<Row extends EditedRow>(
  db: Db,
  table: Kind<unknown, Row>['table'],
  id: string,
  columns: Partial<Row>,
): Promise<boolean> {
  const {numInsertedOrUpdatedRows} = await editedTables(db)
    .insertInto(table)
    .values({...columns, id, version: 1})
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}
