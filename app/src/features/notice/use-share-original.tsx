import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { codeOf, Problem } from '../../data/problem';
import { useEngine } from '../../data/react/DataProvider';
import type { NoticeRow } from '../../data/replica/rows';
import { problemText } from '../../i18n/problems';
import { shareFile } from '../../platform/share';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { useToast } from '../../ui/Toast';
import { useAction } from '../../ui/use-action';
import { Thumbnail } from '../notices/Thumbnail';
import { t as queueWords } from '../queue/strings';
import { t } from './strings';

const ENDINGS: Record<string, string> = { jpeg: 'jpg', plain: 'txt' };

function endingOf(mime: string): string {
  const subtype = /\/(\w+)/.exec(mime)?.[1] ?? '';
  return ENDINGS[subtype] ?? subtype;
}

/** Hands a file to another app as it was added. A share sheet takes one file, so of several the parent picks. */
export function useShareOriginal(notice: NoticeRow): { share(): void; busy: boolean; sheet: ReactNode } {
  const { account } = useEngine();
  const toast = useToast();
  const [choosing, setChoosing] = useState(false);
  const { files, pages, title } = notice;
  const { run, busy } = useAction(async (at: number) => {
    try {
      const original = (await account.originals(notice.id))[at];
      if (!original) throw new Problem('NOT_FOUND');
      const { url, mime } = original;
      await shareFile({ url, mime, name: `${title}${files.length > 1 ? ` ${at + 1}` : ''}.${endingOf(mime)}` });
    } catch (error) {
      setChoosing(false);
      toast({ message: problemText(codeOf(error)) });
    }
  });
  return {
    busy,
    share: () => (files.length > 1 ? setChoosing(true) : run(0)),
    sheet: choosing && (
      <Sheet title={t('whichFile')} onClose={() => setChoosing(false)}>
        <View>
          {files.map(({ index }, at) => (
            <Row
              key={index}
              leading={<Thumbnail page={pages.find(({ fileIndex }) => fileIndex === index)} />}
              label={queueWords('page', { number: at + 1 })}
              onPress={() => run(at)}
            />
          ))}
        </View>
      </Sheet>
    ),
  };
}
