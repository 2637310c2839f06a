import { LIMITS } from '@otayori/core/limits';
import type { SourceType } from '@otayori/core/wire/rows';
import type { PickedFile } from '../../data/ports';

/** A file of a stack, and the notice and page (both from 0) that it will be. */
export interface StackedFile {
  file: PickedFile;
  notice: number;
  page: number;
  /** It could be the next page of the notice before it. */
  canFollow: boolean;
}

const isPdf = ({ mime, name }: PickedFile): boolean => mime === 'application/pdf' || /\.pdf$/i.test(name ?? '');
const isText = ({ mime }: PickedFile): boolean => mime.startsWith('text/');
export const isImage = (file: PickedFile): boolean => !isPdf(file) && !isText(file);

/** Cameras write no PNG, and Android, whose screenshots are often JPEG, says so in the name. */
const isScreenshot = ({ mime, name }: PickedFile): boolean =>
  mime === 'image/png' || /screen.?shot|スクリーンショット/i.test(name ?? '');

export function sourceTypeOf(files: PickedFile[]): SourceType {
  if (files.some(isPdf)) return 'pdf';
  if (files.some(isText)) return 'text';
  return files.every(isScreenshot) ? 'screenshot' : 'photo';
}

/** `follows[i]` asks that file `i` be the next page; a PDF, or a notice that is full, starts a new notice anyway. */
export function stackFiles(files: PickedFile[], follows: boolean[]): StackedFile[] {
  const stack: StackedFile[] = [];
  for (const [index, file] of files.entries()) {
    const last = stack.at(-1);
    const canFollow = last !== undefined && isImage(last.file) && isImage(file) && last.page + 1 < LIMITS.photoPages;
    const place =
      canFollow && follows[index]
        ? { notice: last.notice, page: last.page + 1 }
        : { notice: (last?.notice ?? -1) + 1, page: 0 };
    stack.push({ file, canFollow, ...place });
  }
  return stack;
}

/** The files of each notice. */
export function noticesOf(stack: StackedFile[]): PickedFile[][] {
  return stack
    .filter(({ page }) => page === 0)
    .map((first) => stack.filter(({ notice }) => notice === first.notice).map(({ file }) => file));
}
