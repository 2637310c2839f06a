import type { PickedFile } from '../data/ports';

/** Opens the browser's file dialog, which it allows only straight after a tap. Empty where the user backs out. */
export function chooseFiles(attributes: {
  accept: string;
  multiple?: boolean;
  capture?: string;
}): Promise<PickedFile[]> {
  const { capture, ...properties } = attributes;
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true }, properties);
  if (capture) input.setAttribute('capture', capture);
  // Safari reports no change of an input that is not in the document.
  document.body.append(input);
  return new Promise((resolve) => {
    const finish = (): void => {
      resolve(
        [...(input.files ?? [])].map((file) => ({ mime: file.type, bytes: file.size, name: file.name, source: file })),
      );
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}
