import type { PickedFile } from '../data/ports';
import { takeMail } from './mailbox';

const picked = (file: File): PickedFile => ({ source: file, mime: file.type, bytes: file.size, name: file.name });

const isField = (target: EventTarget | null): boolean =>
  target instanceof HTMLElement && (target.isContentEditable || target.matches('input, textarea'));

/** Dropping, pasting, and the share target of an installed app. Text that lands in a field stays the field's. */
export function watchIncoming(receive: (files: PickedFile[], text: string) => Promise<void>): () => void {
  const ended = new AbortController();
  const options = { signal: ended.signal };
  let dragsOwnContent = false;

  function take(event: Event, data: DataTransfer | null): void {
    const files = Array.from(data?.files ?? [], picked);
    const text = data?.getData('text/plain') ?? '';
    if (isField(event.target) ? text !== '' || files.length === 0 : files.length === 0 && !text.trim()) return;
    event.preventDefault();
    void receive(files, files.length > 0 ? '' : text);
  }

  for (const name of ['dragstart', 'dragend'])
    document.addEventListener(
      name,
      () => {
        dragsOwnContent = name === 'dragstart';
      },
      options,
    );
  document.addEventListener('dragover', (event) => dragsOwnContent || event.preventDefault(), options);
  document.addEventListener('drop', (event) => dragsOwnContent || take(event, event.dataTransfer), options);
  document.addEventListener('paste', (event) => take(event, event.clipboardData), options);

  async function takeShares(): Promise<void> {
    for (const mail of await takeMail('share')) {
      // React Native's types give `formData` its own, smaller FormData.
      const form = (await mail.formData()) as unknown as FormData;
      const files = form.getAll('files').filter((file): file is File => file instanceof File && file.name !== '');
      const text = ['title', 'text'].map((field) => form.get(field) ?? '').join('\n');
      await receive(files.map(picked), files.length > 0 ? '' : text);
    }
  }
  // A share always loads a new page. One that was open already must not take it, for it is about to be replaced.
  if (isSecureContext) void takeShares();
  return () => ended.abort();
}
