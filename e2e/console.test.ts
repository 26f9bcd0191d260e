import {describe, expect, test} from 'vitest';
import {PICTURE, PICTURE_FILE} from '../server/__tests__/support/editor';
import {CONSOLE_ON, openConsole} from './support/console';
import {runProduct} from './support/product';

describe('with no password set', () => {
  const product = runProduct();

  test('the console says that it is off', async () => {
    const editor = await openConsole(product);
    await editor.sees('편집 콘솔이 꺼져 있어요');
    expect(await editor.field('비밀번호').count()).toBe(0);
  });
});

async function signedIn(product, list) {
  const editor = await openConsole(product);
  await editor.signIn();
  await editor.openList(list);
  return editor;
}

const published = async ({url}, path) => (await fetch(url + path)).json();

describe('editing', () => {
  const product = runProduct(CONSOLE_ON);

  test('a tip is checked, given ordered cards with images, and published', async () => {
    const editor = await signedIn(product, '팁');
    await editor.startNew();
    await editor.press('저장');
    await editor.sees('이미지를 올려 주세요.');
    await editor.press('빼기');
    await editor.press('저장');
    await editor.sees('카드를 한 장 이상 넣어 주세요.');

    await editor.field('제목').fill('순서 있는 팁');
    await editor.press('추가');
    for (const [buffer, refusal] of [
      [Buffer.from('not a picture'), '이미지만 올릴 수 있어요'],
      [Buffer.concat([PICTURE], 3_000_000), '이미지는 2MB까지'],
    ]) {
      await editor.pick('카드 이미지 올리기', {
        name: 'a.png',
        mimeType: 'image/png',
        buffer,
      });
      await editor.sees(refusal);
    }
    await editor.pick('카드 이미지 올리기', PICTURE_FILE);
    await editor.sees('카드 이미지 바꾸기');
    await editor.field('카드 글').fill('먼저 쓴 카드');
    await editor.press('추가');
    await editor.pick(
      '카드 이미지 올리기',
      PICTURE_FILE.replace('shop.png', 'key.png'),
    );
    await editor.page.getByText('카드 이미지 바꾸기').nth(1).waitFor();
    await editor.field('카드 글').last().fill('나중에 쓴 카드');
    await editor.page.getByRole('button', {name: '위로'}).last().click();
    await editor.field('앱에 게시').check();
    await editor.save();

    const [tip] = await published(product, '/tips');
    expect(tip.cards.map(card => card.text)).toEqual([
      '나중에 쓴 카드',
      '먼저 쓴 카드',
    ]);
    const image = await fetch(product.url + tip.cards[1].imageUrl);
    expect(PICTURE.equals(Buffer.from(await image.arrayBuffer()))).toBe(true);
  });

  test('a Q&A entry with markup stays plain text, and is found and deleted', async () => {
    const question = `<b>"50%"</b> it's a_b %{name}`;
    const editor = await signedIn(product, 'Q&A');
    await editor.startNew();
    await editor.field('세무').check();
    await editor.field('질문').fill(question);
    await editor.field('요약 첫째 줄').fill('하나');
    await editor.field('요약 둘째 줄').fill('둘');
    await editor.field('주의할 점').fill('조심');
    await editor.field('앱에 게시').check();
    await editor.press('저장');
    await editor.sees('입력해 주세요.');
    await editor.field('요약 셋째 줄').fill('셋');
    await editor.save();
    expect(await published(product, '/qa?q=_')).toMatchObject([
      {question, category: 'tax', lines: ['하나', '둘', '셋']},
    ]);

    await editor.page.getByPlaceholder('검색').fill('_');
    await editor.sees('1개 중 1~1');
    await editor.openRow(question);
    await editor.press('삭제');
    await editor.press('확인');
    await editor.sees('검색에 맞는 항목이 없어요.');
    expect(await published(product, '/qa?q=_')).toEqual([]);
  });

  test('an ad keeps the Korean times that were typed', async () => {
    const editor = await signedIn(product, '광고');
    await editor.openRow('상시');
    await editor.field('시작 (한국 시간)').fill('2027-03-01T09:00');
    await editor.field('종료 (한국 시간)').fill('2027-02-01T09:00');
    await editor.press('저장');
    await editor.sees('종료는 시작보다 뒤여야 해요.');
    await editor.field('종료 (한국 시간)').fill('2027-03-31T18:30');
    await editor.save();
    await editor.openRow('2027-03-01 09:00 ~ 2027-03-31 18:30');
    expect(await editor.field('시작 (한국 시간)').inputValue()).toBe(
      '2027-03-01T09:00',
    );
  });

  test('a rate is corrected as a percentage, and a new year starts from the last', async () => {
    const editor = await signedIn(product, '요율');
    await editor.openRow('2027');
    await editor.field('고용보험 (%)').fill('10');
    await editor.press('저장');
    await editor.sees('5% 이하의 값을 입력해 주세요.');
    await editor.field('고용보험 (%)').clear();
    await editor.field('고용보험 (%)').pressSequentially('1.005');
    await editor.field('고용보험').uncheck();
    await editor.save();
    const rates = await published(product, '/rates?year=2027');
    expect(rates).toMatchObject({employmentRate: 0.01005, healthRate: 0.03595});
    expect(rates.provisional).not.toContain('employmentRate');

    await editor.startNew();
    await editor.field('연도').fill('2090');
    await editor.save();
    expect(
      (await published(product, '/rates?year=2090')).provisional,
    ).toContain('minimumWage');
  });
});

describe('refusals', () => {
  const product = runProduct(CONSOLE_ON);

  async function rewriting(id, question) {
    const editor = await signedIn(product, 'Q&A');
    await editor.openRow((await published(product, `/qa/${id}`)).question);
    await editor.field('질문').fill(question);
    return editor;
  }

  test('a wrong password is named, and signing out holds after a reload', async () => {
    const editor = await openConsole(product);
    await editor.signIn('mistyped');
    await editor.sees('비밀번호가 맞지 않아요.');
    await editor.signIn();
    await editor.openList('앱 오류');
    await editor.press('계정');
    await editor.page.getByRole('menuitem', {name: '로그아웃'}).click();
    await editor.field('비밀번호').waitFor();
    await editor.page.goto(`${product.url}/console/`);
    await editor.field('비밀번호').waitFor();
    expect(await editor.page.context().cookies()).toEqual([]);
  });

  test('a save over a newer edit is refused, and the typed text is kept', async () => {
    const slower = await rewriting('payslip', '늦게 저장한 질문');
    await (await rewriting('payslip', '먼저 저장한 질문')).save();
    await slower.press('저장');
    await slower.sees('최신 내용을 새 창에서');
    expect(await slower.field('질문').inputValue()).toBe('늦게 저장한 질문');
    expect((await published(product, '/qa/payslip')).question).toBe(
      '먼저 저장한 질문',
    );
  });

  test('typed text outlives a lost connection and an ended session', async () => {
    const editor = await rewriting('breaks', '오래 쓴 질문');
    await editor.page.context().setOffline(true);
    await editor.press('저장');
    await editor.sees('서버에 연결하지 못했어요.');
    await editor.page.context().clearCookies();
    await editor.page.context().setOffline(false);
    await editor.press('저장');
    await editor.sees('로그인이 끝났어요');
    await editor.signIn();
    await editor.save();
    expect((await published(product, '/qa/breaks')).question).toBe(
      '오래 쓴 질문',
    );
  });
});
