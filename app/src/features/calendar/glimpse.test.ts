import { expect, test } from 'vitest';
import { glimpseOf } from './glimpse';

const [ren, hana] = [{ id: 'ren' }, { id: 'hana' }];
const row = (child, title, { done = false, ...item } = {}) => ({
  entry: { child, done, item: { title, kind: 'event', role: null, ...item } },
  things: [],
});
const titlesOf = (rows, lines) => glimpseOf(rows, lines).map(({ entry }) => entry.item.title);

test('one child’s busy day does not hide the other’s outing', () => {
  const rows = [row(ren, '教材費', { kind: 'submit' }), row(ren, '体力テスト'), row(hana, '遠足')];
  expect(titlesOf(rows, 2)).toEqual(['教材費', '遠足']);
});

test('an early dismissal comes before plain events, and those before what is done', () => {
  const rows = [
    row(ren, '参加票', { kind: 'submit', done: true }),
    row(ren, '避難訓練'),
    row(ren, '13:10下校', { role: 'earlyDismissal' }),
  ];
  expect(titlesOf(rows, 3)).toEqual(['13:10下校', '避難訓練', '参加票']);
});
