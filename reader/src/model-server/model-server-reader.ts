import type { NoticeReader } from '../notice-reader';
import { ask } from './ask';
import { ground } from './ground';
import { chatRequest } from './prompt';
import type { ModelServer } from './settings';

/** The `NoticeReader` that asks a model. `textReader` gives the text in reading order, with its boxes. */
export function modelServerReader(server: ModelServer, textReader: NoticeReader): NoticeReader {
  return {
    async read(pages, options) {
      const base = await textReader.read(pages, options);
      const jpegs = server.vision ? await Promise.all(pages.map((page) => page.jpeg())) : [];
      const answer = await ask(server, chatRequest(server.model, base.fullText, jpegs), options.signal);
      return ground(answer, base, options.capturedOn);
    },
  };
}
