import {createHash} from 'node:crypto';
import type {Db} from '../database/open';
import type {ImageRow} from './tables';

const ADDRESS_PREFIX = '/images/';

/** The id is the hash of the bytes, so an address never changes its picture. */
export function imageRow(bytes: Buffer, contentType: string): ImageRow {
  const id = createHash('sha256').update(bytes).digest('hex');
  return {id, contentType, bytes};
}

export const imageAddress = (image: Pick<ImageRow, 'id'>): string =>
  ADDRESS_PREFIX + image.id;

export async function storeImages(db: Db, images: ImageRow[]): Promise<void> {
  if (images.length > 0) {
    await db
      .insertInto('image')
      .values(images)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

export function readImage(db: Db, id: string): Promise<ImageRow | undefined> {
  return db
    .selectFrom('image')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function holdsImages(
  db: Db,
  addresses: string[],
): Promise<boolean> {
  const ids = new Set(
    addresses.map(address => address.slice(ADDRESS_PREFIX.length)),
  );
  const held = await db
    .selectFrom('image')
    .select('id')
    .where('id', 'in', [...ids])
    .execute();
  return held.length === ids.size;
}
