import { Reading } from '@otayori/core/wire/reading';
import { expect, test } from 'vitest';
import { extractNotice } from '../src/extraction/extract-notice';
import { labelledNoticesIn } from './labels';
import { REGRESSION_SET, recordedPages } from './regression-set';
import { scoreReading } from './score';
import { explain, summarise } from './summary';

// The rules were written with these notices in sight. The floors catch a step back, and say nothing of unseen notices.
test.each([
  ['original', { notices: 20, f1: 0.97, submitRecall: 0.95, timeRight: 0.97, headerRight: 0.95 }],
  ['photo', { notices: 20, f1: 0.92, submitRecall: 0.88, timeRight: 0.95, headerRight: 0.9 }],
])('the regression set is read no worse than before, as %ss', (form, floors) => {
  const scores = labelledNoticesIn(REGRESSION_SET).flatMap(({ id, labels }) => {
    const pages = recordedPages(id, form);
    return pages ? [scoreReading(labels, Reading.parse(extractNotice(pages, labels.capturedOn)))] : [];
  });
  const figures = summarise(scores);
  const mistakes = scores.flatMap(explain).join('\n');
  for (const [name, floor] of Object.entries(floors))
    expect(figures[name], `${name}\n${mistakes}\n`).toBeGreaterThanOrEqual(floor);
  expect(figures.titleLength).toBeLessThan(16);
  expect(figures.rightDoubted).toBeLessThan(0.1);
});
