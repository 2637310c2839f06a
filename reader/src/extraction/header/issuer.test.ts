import { expect, it } from 'vitest';
import { printPage, type } from '../../../test/print-page';
import { readByRules } from '../../../test/read-printed';

const issuerOf = (...lines) =>
  readByRules([printPage([type('秋の写生大会', { size: 1.6 }), ...lines])], '2026-10-01').issuer;

it('takes the name beside the date of issue, though no list knows its ending', () => {
  expect(issuerOf('めぐみ愛児園　9月30日')).toBe('めぐみ愛児園');
});

it("takes the name before its head's post", () => {
  expect(issuerOf('お友だちもさそってください。', 'アトリエくじら　代表　山田')).toBe('アトリエくじら');
});
