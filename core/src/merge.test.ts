import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergePatch, stampOf } from './merge';

const NOW = Date.parse('2026-05-01T12:00:00Z');
const iso = (ms) => new Date(ms).toISOString();
const sent = (device, { editedAt, sentAt, arrives }) =>
  stampOf({ editedAt: iso(editedAt), sentAt: iso(sentAt) }, device, arrives);

function merged(writes) {
  let stamps = {};
  const row = {};
  for (const { patch, stamp } of writes) {
    const result = mergePatch(stamps, patch, stamp);
    stamps = result.stamps;
    Object.assign(row, result.won);
  }
  return row;
}

test('a clock that is a day fast gains nothing', () => {
  const fast = NOW + 86_400_000;
  expect(sent('a', { editedAt: fast - 5000, sentAt: fast, arrives: NOW }).at).toBe(NOW - 5000);
  expect(stampOf({ editedAt: iso(fast) }, 'a', NOW).at).toBe(NOW);
});

test('an untick outranks the slow tick before it, however late that arrives', () => {
  const tick = { patch: { done: true }, stamp: sent('a', { editedAt: NOW, sentAt: NOW, arrives: NOW + 9000 }) };
  const untick = {
    patch: { done: false },
    stamp: sent('a', { editedAt: NOW + 200, sentAt: NOW + 9100, arrives: NOW + 9150 }),
  };
  expect(merged([tick, untick])).toEqual({ done: false });
  expect(merged([untick, tick])).toEqual({ done: false });
});

test('a device whose clock was set back can still edit', () => {
  const earlier = NOW - 3_600_000;
  const before = { patch: { title: 'old' }, stamp: sent('a', { editedAt: NOW, sentAt: NOW, arrives: NOW }) };
  const after = {
    patch: { title: 'new' },
    stamp: sent('a', { editedAt: earlier, sentAt: earlier, arrives: NOW + 10 }),
  };
  expect(merged([before, after])).toEqual({ title: 'new' });
});

test('a clock that is seconds off loses no edit beside one that carries no times', () => {
  const titleAfter = (first, second) =>
    merged([
      { patch: { title: 'old' }, stamp: stampOf(first, 'a', NOW) },
      { patch: { title: 'new' }, stamp: stampOf(second, 'a', NOW + 100) },
    ]).title;
  const [fast, slow] = [iso(NOW + 20_000), iso(NOW - 20_000)];
  expect(titleAfter({ editedAt: fast }, {})).toBe('new');
  expect(titleAfter({ editedAt: fast, sentAt: fast }, {})).toBe('new');
  expect(titleAfter({}, { editedAt: slow, sentAt: slow })).toBe('new');
});

test("two parents' tags add up, and only the contested one is decided by time", () => {
  const first = mergePatch({}, { tags: { piano: true } }, stampOf({}, 'a', NOW));
  const older = mergePatch(first.stamps, { tags: { piano: false, swim: true } }, stampOf({}, 'b', NOW - 1));
  expect(older.won).toEqual({ tags: { swim: true } });
});

test('edits give the same row in any order, repeated or not', () => {
  const patches = fc.array(fc.record({ title: fc.string(), done: fc.boolean() }, { requiredKeys: [] }), {
    maxLength: 8,
  });
  const cases = patches.chain((all) => {
    const writes = all.map((patch, at) => ({ patch, stamp: stampOf({}, `device ${at % 3}`, NOW + at) }));
    const twice = [...writes, ...writes];
    return fc.tuple(fc.constant(writes), fc.shuffledSubarray(twice, { minLength: twice.length }));
  });
  fc.assert(
    fc.property(cases, ([writes, shuffled]) => {
      expect(merged(shuffled)).toEqual(merged(writes));
    }),
    { seed: 1 },
  );
});
