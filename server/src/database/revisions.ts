import type {Db} from './open';

/**
 * Tells every server that what it cached under a topic is out of date. Call it
 * in the transaction that makes the change.
 */
export async function announceChange(db: Db, topic: string): Promise<void> {
  await db
    .insertInto('revision')
    .values({topic, revision: 1})
    .onConflict(conflict =>
      conflict
        .column('topic')
        .doUpdateSet(eb => ({revision: eb('revision.revision', '+', 1)})),
    )
    .execute();
}

export async function readRevisions(db: Db): Promise<Map<string, number>> {
  const rows = await db.selectFrom('revision').selectAll().execute();
  return new Map(rows.map(row => [row.topic, row.revision]));
}
