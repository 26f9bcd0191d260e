import {randomUUID} from 'node:crypto';
import {draftMessage, type Stored} from '@sba/core';
import type {FastifyPluginAsync} from 'fastify';
import * as z from 'zod';
import {holdsImages} from '../content/images';
import type {Kind} from '../content/kinds';
import {idIn} from '../content/lookUp';
import {editedTables, insertRow} from '../content/rows';
import type {EditedRow} from '../content/tables';
import type {Db} from '../database/open';
import {announceChange} from '../database/revisions';
import {HttpError} from '../http/errors';
import type {RouteOptions} from '../http/routeOptions';

const versionIn = (source: unknown): number =>
  z.object({version: z.coerce.number().pipe(z.int32())}).parse(source).version;

function refuseIfOvertaken(rowsChanged: bigint): void {
  if (rowsChanged === 0n) {
    throw new HttpError(409, '그사이 다른 곳에서 이 항목을 먼저 고쳤어요.');
  }
}

/** List, read, create, save and delete for one kind of record. */
export function recordRoutes<Draft, Row extends EditedRow>(
  kind: Kind<Draft, Row>,
): FastifyPluginAsync<RouteOptions> {
  const {table} = kind;
  const toStored = (row: Row): Stored<Draft> => ({
    ...kind.toRecord(row),
    id: row.id,
    version: row.version,
  });

  async function readRow(db: Db, id: string): Promise<Row> {
    const row = await editedTables(db)
      .selectFrom(table)
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (!row) {
      throw new HttpError(404, '삭제되었거나 없는 항목이에요.');
    }
    return row as Row;
  }

  async function draftIn(db: Db, body: unknown): Promise<Draft> {
    const draft = kind.draftSchema.parse(body, {error: draftMessage});
    if (kind.imagesOf && !(await holdsImages(db, kind.imagesOf(draft)))) {
      throw new HttpError(400, '서버에 없는 이미지예요. 다시 올려 주세요.');
    }
    return draft;
  }

  return async (server, {context, answers}) => {
    const now = (): Date => new Date(context.now());

    async function change<Result>(
      write: (db: Db) => Promise<Result>,
    ): Promise<Result> {
      const result = await context.db.transaction().execute(async db => {
        await announceChange(db, table);
        return write(db);
      });
      await answers.catchUp();
      return result;
    }

    server.get('', async () => {
      const rows = await editedTables(context.db)
        .selectFrom(table)
        .selectAll()
        .orderBy('id')
        .execute();
      return (rows as Row[]).map(toStored);
    });

    server.get('/:id', async request =>
      toStored(await readRow(context.db, idIn(request.params))),
    );

    server.post('', async (request, reply) => {
      const draft = await draftIn(context.db, request.body);
      const id = kind.idOf?.(draft) ?? randomUUID();
      const row = await change(async db => {
        if (!(await insertRow(db, table, id, kind.toColumns(draft, now())))) {
          throw new HttpError(
            409,
            `${id}년 항목은 이미 있어요. 목록에서 고쳐 주세요.`,
          );
        }
        return readRow(db, id);
      });
      return reply.code(201).send(toStored(row));
    });

    server.put('/:id', async request => {
      const id = idIn(request.params);
      const draft = await draftIn(context.db, request.body);
      const version = versionIn(request.body);
      if (kind.idOf && kind.idOf(draft) !== id) {
        throw new HttpError(400, '연도는 바꿀 수 없어요.');
      }
      const row = await change(async db => {
        const columns = kind.toColumns(draft, now(), await readRow(db, id));
        const {numUpdatedRows} = await editedTables(db)
          .updateTable(table)
          .set({...columns, version: version + 1})
          .where(eb => eb.and({id, version}))
          .executeTakeFirstOrThrow();
        refuseIfOvertaken(numUpdatedRows);
        return readRow(db, id);
      });
      return toStored(row);
    });

    server.delete('/:id', async request => {
      const id = idIn(request.params);
      const version = versionIn(request.query);
      return change(async db => {
        const row = await readRow(db, id);
        const {numDeletedRows} = await editedTables(db)
          .deleteFrom(table)
          .where(eb => eb.and({id, version}))
          .executeTakeFirstOrThrow();
        refuseIfOvertaken(numDeletedRows);
        return toStored(row);
      });
    });
  };
}
