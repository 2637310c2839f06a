import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import type { PageText } from '../src/page';
import type { Form, LabelledNotice } from './labels';

/** Labels, and the text that the reader once found on each notice's pages, so that no model is needed to score. */
export const REGRESSION_SET = fileURLToPath(new URL('../fixtures/regression', import.meta.url));

const pagesFile = (id: string, form: Form): string => join(REGRESSION_SET, `${id}.${form}.json.br`);

export function recordedPages(id: string, form: Form): PageText[] | null {
  const file = pagesFile(id, form);
  return existsSync(file) ? JSON.parse(brotliDecompressSync(readFileSync(file)).toString()) : null;
}

/** Boxes are kept to whole pixels, which makes a page a tenth of the size. */
export function record({ id, labels }: LabelledNotice, form: Form, pages: PageText[]): void {
  const rounded = (key: string, value: unknown): unknown =>
    typeof value === 'number' ? Number(value.toFixed(key === 'confidence' ? 2 : 0)) : value;
  writeFileSync(pagesFile(id, form), brotliCompressSync(JSON.stringify(pages, rounded)));
  writeFileSync(join(REGRESSION_SET, `${id}.json`), `${JSON.stringify(labels).replaceAll('{"kind"', '\n{"kind"')}\n`);
}
