import { expect, test } from 'vitest';
import { aChild, aNotice, forGrades } from '../../test/rows';
import { findDuplicate } from './duplicates';
import { classOn, fitsAudience, gradeOn } from './grades';
import { suggestChildrenAndTags } from './suggest';

const third = aChild('third', { grade: 3, places: ['さくら小学校'] });
const fifth = aChild('fifth', { grade: 5, places: ['さくら小学校'] });
const little = aChild('little', { grade: 0, classNames: ['ぞう組'] });
const children = [third, fifth, little];

const suggest = (notice, family = {}) =>
  suggestChildrenAndTags(aNotice(notice), { children, tags: [], earlier: [], ...family }, '2027-03-01');

test('grade and class advance on 1 April', () => {
  const child = aChild('child', { grade: -2, classNames: ['ひよこ組', 'りす組'] });
  expect([gradeOn(child, '2027-03-31'), classOn(child, '2027-03-31')]).toEqual([-2, 'ひよこ組']);
  expect([gradeOn(child, '2027-04-01'), classOn(child, '2027-04-01')]).toEqual([-1, 'りす組']);
});

test("新1年生 in March means April's grade", () => {
  const audience = { ...forGrades(1), schoolYear: 2027 };
  expect(fitsAudience(little, audience, '2027-03-01')).toBe(true);
  expect(suggest({ audience }).childIds).toEqual([little.id]);
});

test('a child whose class is unknown is not ruled out', () => {
  const audience = { grades: [], classes: ['きりんぐみ'], schoolYear: null };
  expect([fitsAudience(third, audience, '2026-05-01'), fitsAudience(little, audience, '2026-05-01')]).toEqual([
    true,
    false,
  ]);
});

test("a school's letter is for its pupils, a grade's letter for that grade", () => {
  expect(suggest({ issuer: '緑市立さくら小学校' }).childIds).toEqual([third.id, fifth.id]);
  expect(suggest({ audience: forGrades(5) }).childIds).toEqual([fifth.id]);
  expect(suggest({ issuer: 'つぼみ保育園' }).childIds).toEqual([little.id]);
  expect(suggest({ issuer: '音楽教室' }).childIds).toEqual([]);
});

test("the family's earlier choices carry over to the next notice of that issuer", () => {
  const tags = [
    { id: 'piano', name: 'Piano' },
    { id: 'other', name: '要対応' },
  ];
  const earlier = [aNotice({ issuer: '音楽教室', childIds: [fifth.id], tagIds: ['piano'] })];
  expect(suggest({ issuer: '音楽教室', title: '発表会' }, { tags, earlier })).toEqual({
    childIds: [fifth.id],
    tagIds: ['piano'],
  });
});

const issue = (month, days) =>
  aNotice({
    fullText: `さくらだより 保護者の皆様には日頃より本校の教育活動にご理解とご協力をいただき、ありがとうございます。今月の予定をお知らせします。持ち物には名前を書いてください。${month}月${days[0]}日 避難訓練、${month}月${days[1]}日 誕生会`,
  });

test("a second photo of a sheet is a duplicate, next month's issue is not", () => {
  const may = issue(5, [12, 20]);
  expect(findDuplicate({ ...may, fullText: may.fullText.replace('協力', '協カ') }, [may])).toBe(may);
  expect(findDuplicate(issue(6, [9, 17]), [may])).toBeUndefined();
});
