import {districtCodeOf, type MarketSnapshot} from '@sba/core';
import type {Answer} from '../http/answer';
import {HttpError} from '../http/errors';
import {sourceIsAway, type AnswerOrProgress, type Market} from './market';
import {levelOf} from './regionCodes';
import {isRetired} from './regionStore';
import {SNAPSHOT_LIFE_MS} from './renewals';
import {readSnapshots} from './snapshotStore';
import {districtTopic} from './topics';

const noSuchDong = (): HttpError =>
  new HttpError(404, 'No neighbourhood has this code.');

/** The stored snapshot: as an answer if it may be served as it is. */
async function lookUp(
  market: Market,
  code: string,
): Promise<{answer?: Answer; old?: MarketSnapshot}> {
  const {answers, renewals} = market;
  const slot = answers.slot(districtTopic(code), code);
  if (slot.answer) {
    return {answer: slot.answer};
  }
  const {db, sample} = await market.data();
  if ((await isRetired(db, code)) || (await renewals?.lists.ruleOut(code))) {
    throw noSuchDong();
  }
  const [snapshot] = await readSnapshots(db, [code]);
  if (!snapshot) {
    return {};
  }
  if (!renewals) {
    return {answer: slot.fill({...snapshot, sample})};
  }
  const fetchedAt = Date.parse(snapshot.fetchedAt);
  if (renewals.isOld(fetchedAt)) {
    return {old: snapshot};
  }
  renewals.district(districtCodeOf(code));
  return {answer: slot.fill(snapshot, fetchedAt + SNAPSHOT_LIFE_MS)};
}

/** A dong's report if it is ready to send, which most are. */
export const readyReport = (
  {answers}: Market,
  code: string,
): Answer | undefined =>
  levelOf(code) === 3
    ? answers.slot(districtTopic(code), code).answer
    : undefined;

/** A dong's report, built or rebuilt first if need be. */
export async function answerReport(
  market: Market,
  code: string,
): Promise<AnswerOrProgress> {
  if (levelOf(code) !== 3) {
    throw noSuchDong();
  }
  const stored = await lookUp(market, code);
  if (stored.answer) {
    return stored.answer;
  }
  if (!market.renewals) {
    throw noSuchDong();
  }
  const build = market.renewals.dong(code);
  const outcome = await build.wait();
  const {answer, old} = await lookUp(market, code);
  if (answer) {
    return answer;
  }
  if (old) {
    return market.answers.get(
      districtTopic(code),
      `${code}/stale/${old.fetchedAt}`,
      async () => ({...old, stale: true}),
    );
  }
  if (outcome === 'running') {
    return build.progress;
  }
  throw outcome === 'done' ? noSuchDong() : sourceIsAway();
}
