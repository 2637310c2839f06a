export type OutgoingFile = { name: string; mime: string } & ({ url: string } | { text: string });

export const OUTGOING_FOLDER = 'outgoing';
const LONGEST_NAME = 60;

/** A notice's title may hold anything, and a file's name may not. The extension is kept. */
export function safeFileName(name: string): string {
  const characters = [...name.replace(/[\\/:*?"<>|%#\p{Cc}]+/gu, '_').replace(/^\.+/, '_')];
  const cut =
    characters.length > LONGEST_NAME
      ? [...characters.slice(0, LONGEST_NAME - 10), ...characters.slice(-10)]
      : characters;
  return cut.join('');
}
