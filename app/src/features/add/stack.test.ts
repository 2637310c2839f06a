import { expect, test } from 'vitest';
import { noticesOf, sourceTypeOf, stackFiles } from './stack';

const file = (mime: string, name?: string) => ({ mime, name, bytes: 1, source: '' });
const photo = () => file('image/jpeg', 'IMG_0001.jpg');
const pagesOfEach = (files: ReturnType<typeof file>[]) =>
  noticesOf(
    stackFiles(
      files,
      files.map(() => true),
    ),
  ).map((pages) => pages.length);

test('an eleventh page starts a new notice', () => {
  expect(pagesOfEach(Array.from({ length: 25 }, photo))).toEqual([10, 10, 5]);
});

test('a PDF is always a notice of its own, even where the device knows only its name', () => {
  expect(pagesOfEach([photo(), photo(), file('application/pdf'), photo(), file('', 'a.PDF')])).toEqual([2, 1, 1, 1]);
});

test('screenshots are told from photos by type or name', () => {
  expect(sourceTypeOf([file('image/png'), file('image/jpeg', 'Screenshot_20260507.jpg')])).toBe('screenshot');
  expect(sourceTypeOf([file('image/png'), photo()])).toBe('photo');
});
