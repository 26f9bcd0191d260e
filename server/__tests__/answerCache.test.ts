import {expect, onTestFinished, test} from 'vitest';
import {announceChange} from '../src/database/revisions';
import {AnswerCache} from '../src/http/answerCache';
import {testContext} from './support/testServer';

async function emptyCache() {
  const {context} = await testContext();
  const answers = new AnswerCache(context);
  onTestFinished(() => answers.close());
  const change = async (topic: string) => {
    await announceChange(context.db, topic);
    await answers.catchUp();
  };
  return {answers, change};
}

test('a change voids the answers of its topic and no others', async () => {
  const {answers, change} = await emptyCache();
  answers.slot('tips', 'all').fill([]);
  const kept = answers.slot('qa', 'all').fill([]);
  await change('tips');

  expect(answers.slot('tips', 'all').answer).toBeUndefined();
  expect(answers.slot('qa', 'all').answer).toBe(kept);
});

test('an answer that was loading during a change is not reused', async () => {
  const {answers, change} = await emptyCache();
  await answers.get('tips', 'all', () => change('tips').then(() => 'old'));

  expect(answers.slot('tips', 'all').answer).toBeUndefined();
});
