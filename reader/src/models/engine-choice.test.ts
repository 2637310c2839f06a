import { expect, test, vi } from 'vitest';
import { chooseEngine } from './engine-choice';

function search(ensureModels, more = {}) {
  const statuses = [];
  const { signal } = new AbortController();
  const chosen = chooseEngine({
    modelsDir: '/srv/models',
    ensureModels,
    onStatus: (status) => statuses.push(status),
    signal,
    retryMs: 1,
    ...more,
  });
  return { chosen, statuses, engines: () => statuses.map(({ engine }) => engine) };
}

test('without the model the built-in engine reads and says so, until a later attempt brings the model', async () => {
  const offline = new Error('the hub answered 403');
  const { chosen, statuses, engines } = search(
    vi.fn().mockRejectedValueOnce(offline).mockRejectedValueOnce(offline).mockResolvedValue(undefined),
  );
  await chosen;
  expect(statuses[0].message).toMatch(/built-in.*answered 403.*\/srv\/models \(OTAYORI_MODELS\)/);
  await vi.waitFor(() => expect(engines()).toEqual(['tesseract', 'ppocr']));
});

test('a slow download does not hold the start up, and is used when it ends', async () => {
  let finish = () => {};
  const { chosen, engines } = search(() => new Promise((resolve) => (finish = resolve)), { patienceMs: 1 });
  await chosen;
  expect(engines()).toEqual(['tesseract']);
  finish();
  await vi.waitFor(() => expect(engines()).toEqual(['tesseract', 'ppocr']));
});

test('an operator who allows only PP-OCR gets an error instead of the weaker engine', async () => {
  await expect(search(() => Promise.reject(new Error('offline')), { only: 'ppocr' }).chosen).rejects.toThrow(
    /OTAYORI_OCR.*offline/,
  );
});

test('an operator who allows only the built-in engine causes no download', async () => {
  const ensureModels = vi.fn();
  await search(ensureModels, { only: 'tesseract' }).chosen;
  expect(ensureModels).not.toHaveBeenCalled();
});
