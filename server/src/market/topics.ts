import {districtCodeOf} from '@sba/core';
import type {Db} from '../database/open';
import {announceChange} from '../database/revisions';

/** Changes with every write to the market's tables. */
export const MARKET_TOPIC = 'market';
export const REGIONS_TOPIC = 'regions';

/** One topic a district, so that a build leaves other districts' answers ready. */
export const districtTopic = (code: string): string =>
  `district:${districtCodeOf(code)}`;

/**
 * Makes other writers of market data wait until this transaction ends, so that
 * what it reads from here on stays true. Call it before the first read.
 */
export async function lockMarket(transaction: Db): Promise<void> {
  await announceChange(transaction, MARKET_TOPIC);
}
