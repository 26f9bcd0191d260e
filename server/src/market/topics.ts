import {districtCodeOf} from '@sba/core';
import type {Db} from '../database/open';
import {announceChange} from '../database/revisions';
import {SAMPLE_PROVINCE} from './regionCodes';

/** Changes with every write to the market's tables. */
export const MARKET_TOPIC = 'market';
export const REGIONS_TOPIC = 'regions';

/**
 * One topic a district, so that a build leaves other districts' answers ready.
 * The sample's answers end with the first real data, wherever that is.
 */
export const districtTopic = (code: string): string =>
  code.startsWith(SAMPLE_PROVINCE)
    ? MARKET_TOPIC
    : `district:${districtCodeOf(code)}`;

/**
 * Makes other writers of market data wait until this transaction ends, so that
 * what it reads from here on stays true. Call it before the first read.
 */
export async function lockMarket(transaction: Db): Promise<void> {
  await announceChange(transaction, MARKET_TOPIC);
}
