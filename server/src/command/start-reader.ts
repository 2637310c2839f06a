import { statusPrinter } from '@otayori/reader/models/status';
import { openPageReader } from '@otayori/reader/open-reader';
import { readerOptionsFrom } from '@otayori/reader/reader-options';
import { OperatorError } from '../operator-error';
import type { Services } from '../services';
import type { Settings } from '../settings/settings';

/** Resolves once a page can be read. An API-only process just admits files, so it loads no OCR engine. */
export async function startReader({ role }: Settings): Promise<Pick<Services, 'pageReader' | 'noticeReader'>> {
  try {
    const options = { ...readerOptionsFrom(process.env), onStatus: statusPrinter(process.stdout) };
    const pageReader = await openPageReader({ ...options, lazy: role === 'api' });
    return { pageReader, noticeReader: pageReader.noticeReader };
  } catch (error) {
    throw new OperatorError((error as Error).message);
  }
}
