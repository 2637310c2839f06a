import { expect, test } from 'vitest';
import { safeFileName } from './outgoing-file';

test('a title stays one file’s name, whatever it holds', () => {
  expect(safeFileName('5/22(金) 遠足.pdf')).toBe('5_22(金) 遠足.pdf');
  expect(safeFileName('../..\\a\n.pdf')).toBe('__.._a_.pdf');
});

test('a long title is cut to what a file system takes, and keeps its extension', () => {
  const name = safeFileName(`${'𠮷'.repeat(120)}.pdf`);
  expect(new TextEncoder().encode(name).length).toBeLessThanOrEqual(255);
  expect(name).toMatch(/^𠮷+\.pdf$/u);
});
