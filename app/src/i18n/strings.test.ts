import { expect, test, vi } from 'vitest';

const PHRASES = {
  notices: { en: '{{count}} notices', one: '1 notice', ja: '{{count}}件' },
  deleted: { en: 'Deleted “{{title}}”', ja: '「{{title}}」を削除しました' },
};

async function stringsIn(language) {
  vi.resetModules();
  vi.doMock('../platform/language', () => ({ deviceLanguage: () => language }));
  return (await import('./strings')).defineStrings(PHRASES);
}

test.each([
  ['en', ['0 notices', '1 notice', '2 notices']],
  ['ja', ['0件', '1件', '2件']],
])('counts read naturally in %s', async (language, expected) => {
  const t = await stringsIn(language);
  expect([0, 1, 2].map((count) => t('notices', { count }))).toEqual(expected);
});

test('a title is shown as it was written, whatever it looks like', async () => {
  const t = await stringsIn('ja');
  for (const title of ['<b>遠足</b> & 5/22', '{{count}}', "$& $' $1"]) {
    expect(t('deleted', { title })).toBe(`「${title}」を削除しました`);
  }
});
