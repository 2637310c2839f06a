import { expect, test } from 'vitest';
import { draftOf, patchOf } from './child-draft';

const hana = {
  name: 'はな',
  color: '#e0705a',
  schoolYear: 2025,
  grade: -2,
  classNames: ['ひよこ組', 'うさぎ組'],
  places: ['さくら保育園'],
};

test('the form shows the grade and class that a child has advanced to', () => {
  expect(draftOf(hana, 2026)).toMatchObject({ grade: -1, classNames: 'うさぎ組' });
});

test('renaming a child sends nothing that could undo another parent’s edit', () => {
  const draft = draftOf(hana, 2026);
  expect(patchOf(draft, { ...draft, name: ' はなこ ' }, 2026)).toEqual({ name: 'はなこ' });
});

test('a changed class is sent with this year’s grade, so that the grade does not fall back a year', () => {
  const draft = draftOf(hana, 2026);
  expect(patchOf(draft, { ...draft, classNames: 'りす組， ぞう組' }, 2026)).toEqual({
    schoolYear: 2026,
    grade: -1,
    classNames: ['りす組', 'ぞう組'],
  });
});
