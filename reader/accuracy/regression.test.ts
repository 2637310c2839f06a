import { Reading } from '@otayori/core/wire/reading';
import { expect, test } from 'vitest';
import { extractNotice } from '../src/extraction/extract-notice';
import { openTagger } from '../src/extraction/tagger/tagger';
import { labelledNoticesIn } from './labels';
import { REGRESSION_SET, recordedPages } from './regression-set';
import { scoreReading } from './score';
import { explain, summarise } from './summary';

const tagger = await openTagger();

// The rules were written with these notices in sight. The floors catch a step back, and say nothing of unseen notices.
test.each([
  ['original', { notices: 50, f1: 0.95, submitRecall: 0.94, timeRight: 0.97, headerRight: 0.96 }],
  ['photo', { notices: 40, f1: 0.945, submitRecall: 0.94, timeRight: 0.97, headerRight: 0.94 }],
])('the regression set is read no worse than before, as %ss', async (form, floors) => {
  const scores = [];
  for (const { id, labels } of labelledNoticesIn(REGRESSION_SET)) {
    const pages = recordedPages(id, form);
    if (pages) scores.push(scoreReading(labels, Reading.parse(await extractNotice(pages, labels.capturedOn, tagger))));
  }
  const figures = summarise(scores);
  const mistakes = scores.flatMap(explain).join('\n');
  for (const [name, floor] of Object.entries(floors))
    expect(figures[name], `${name}\n${mistakes}\n`).toBeGreaterThanOrEqual(floor);
  expect(figures.titleLength).toBeLessThan(16);
  expect(figures.rightDoubted).toBeLessThan(0.11);
  expect(figures.wrongDoubted).toBeGreaterThan(0.5);
});
