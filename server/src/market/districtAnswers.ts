import type {Answer} from '../http/answer';
import {HttpError} from '../http/errors';
import {readDistrict} from './districtStore';
import type {AnswerOrProgress, Market} from './market';
import {levelOf} from './regionCodes';
import {readListedAt} from './regionStore';
import {districtTopic, MARKET_TOPIC} from './topics';

const notHeld = (): HttpError =>
  new HttpError(404, 'No whole district with this code is held.');

async function lookUp(
  market: Market,
  code: string,
): Promise<Answer | undefined> {
  const slot = market.answers.slot(districtTopic(code), code);
  if (slot.answer) {
    return slot.answer;
  }
  const {db} = await market.data();
  const district = await readDistrict(db, code, Boolean(market.renewals));
  return district && slot.fill(district);
}

/** A district's dongs side by side, fetched in the background if need be. */
export async function answerDistrict(
  market: Market,
  code: string,
): Promise<AnswerOrProgress> {
  const {context, renewals} = market;
  if (levelOf(code) !== 2) {
    throw notHeld();
  }
  if (renewals && (await readListedAt(context.db, code)) === undefined) {
    // Only the service's list can tell whether what is held is all of it.
    const listing = renewals.regionList(code);
    if ((await listing.waitBriefly()) === 'running') {
      return listing.progress;
    }
  }
  let answer = await lookUp(market, code);
  if (!answer && renewals) {
    const build = renewals.district(code);
    if ((await build.waitBriefly()) === 'running') {
      return build.progress;
    }
    answer = await lookUp(market, code);
  }
  if (!answer) {
    throw notHeld();
  }
  return answer;
}

export function answerCategories(market: Market): Promise<Answer> {
  return market.answers.get(MARKET_TOPIC, 'categories', async () => {
    const {db} = await market.data();
    return db.selectFrom('category').selectAll().orderBy('subCode').execute();
  });
}
