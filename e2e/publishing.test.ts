import {expect, test} from 'vitest';
import {PICTURE_FILE} from '../server/__tests__/support/editor';
import {CONSOLE_ON, openConsole} from './support/console';
import {runProduct} from './support/product';

const product = runProduct(CONSOLE_ON);
const TITLE = '<b>마감</b> "30%" 할인_팁';

test('a published tip is read and bookmarked; unpublished, it is no longer available', async () => {
  const editor = await openConsole(product);
  await editor.signIn();
  await editor.openList('팁');
  await editor.startNew();
  await editor.field('제목').fill(TITLE);
  await editor.pick('카드 이미지 올리기', PICTURE_FILE);
  await editor.sees('카드 이미지 바꾸기');
  await editor.field('카드 글').fill('문 닫기 한 시간 전에 알려요.');
  await editor.field('앱에 게시').check();
  await editor.save();

  const phone = await product.newPhone();
  await phone.openTab('Tips');
  await phone.text(TITLE).tap();
  await phone.text('문 닫기 한 시간 전에 알려요.').waitFor();
  const picture = phone.page.getByTestId('pager').locator('img');
  await expect
    .poll(() => picture.evaluate(image => image.naturalWidth))
    .toBeGreaterThan(0);
  await phone.button('Add bookmark').tap();
  await phone.text('Bookmarked in Saved').waitFor();

  await editor.openRow(TITLE);
  await editor.field('앱에 게시').uncheck();
  await editor.save();

  await phone.openTab('Saved');
  await phone.page.getByRole('radio', {name: 'Bookmarks'}).tap();
  await phone.text('No longer available').waitFor();
  await phone.text(TITLE).tap();
  await phone.button('Remove bookmark').tap();
  await phone.text('Nothing saved yet').waitFor();
});
