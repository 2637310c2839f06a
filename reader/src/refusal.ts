export type RefusalCode = 'FILE_TOO_LARGE' | 'TOO_MANY_PAGES' | 'PDF_PASSWORD' | 'FILE_UNREADABLE' | 'NO_TEXT';

/** The file is at fault, so trying again cannot help. The message is one sentence for the user and names the cause. */
export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
  }
}
