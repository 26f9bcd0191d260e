import {deflateSync, inflateSync} from 'node:zlib';
import type {Region} from '@sba/core';
import type {DongCount} from '../market/storeCounter';

/** A count that waits to be stored. As objects, a country's take 300 MB. */
export interface PackedDong {
  region: Region;
  totalStores: number;
  bytes: Buffer;
}

export const packDong = (count: DongCount): PackedDong => ({
  region: count.regions[2],
  totalStores: count.totalStores,
  // The copy lets go of the larger buffer that zlib wrote into.
  bytes: Buffer.from(deflateSync(JSON.stringify(count), {level: 1})),
});

export const unpackDong = ({bytes}: PackedDong): DongCount =>
  JSON.parse(inflateSync(bytes).toString());
