import { LIMITS } from '@otayori/core/limits';
import { refusalOf } from '../../data/captures/intake';
import type { PickedFile } from '../../data/ports';
import { problemText } from '../../i18n/problems';
import { t } from './strings';

/** Why the device refuses a file before anything is sent; null for one that it takes. */
export function refusalText(file: PickedFile): string | null {
  const code = refusalOf(file);
  if (!code) return null;
  const reason = file.bytes === 0 ? t('emptyFile') : problemText(code);
  return file.name ? t('named', { name: file.name, reason }) : reason;
}

/** The files that can be added, and a sentence for each that cannot. */
export function sift(files: PickedFile[]): { taken: PickedFile[]; refusals: string[] } {
  const usable = files.filter((file) => !refusalOf(file));
  const over = usable.length - LIMITS.batchSheets;
  return {
    taken: usable.slice(0, LIMITS.batchSheets),
    refusals: [
      ...new Set(files.flatMap((file) => refusalText(file) ?? [])),
      ...(over > 0 ? [t('tooMany', { count: over })] : []),
    ],
  };
}
