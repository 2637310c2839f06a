import * as ScanText from 'lucide-react-native/icons/scan-text';
import { type ReactNode, useEffect, useRef } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import { useSession } from '../../data/react/session-hooks';
import type { NoticeRow } from '../../data/replica/rows';
import { Banner, ProblemBanner } from '../../ui/Banner';
import { Row } from '../../ui/Row';
import { useToast } from '../../ui/Toast';
import { useAction } from '../../ui/use-action';
import { t as queueWords } from '../queue/strings';
import { t } from './strings';

/** "Read again": a suggestion for the top of the notice once a better engine has arrived, else a line at its foot. */
export function useRereading(notice: NoticeRow): { suggestion: ReactNode; line: ReactNode } {
  const { account } = useEngine();
  const toast = useToast();
  const { server } = useSession();
  const { rereading, errorCode, engine } = notice;
  const asked = useRef(false);
  const reread = useAction(async () => {
    asked.current = true;
    await account.reread(notice.id).catch((error) => {
      asked.current = false;
      throw error;
    });
  });
  const busy = rereading || reread.busy;
  useEffect(() => {
    if (busy || !asked.current) return;
    asked.current = false;
    if (!errorCode) toast({ message: t('readAgainDone') });
  }, [busy, errorCode, toast]);

  const run = (): void => void (busy || reread.run());
  const failure = !busy && <ProblemBanner problem={reread.problem ?? errorCode} />;
  if (engine === 'tesseract' && server?.engine === 'ppocr') {
    const action = { label: busy ? queueWords('reading') : t('readAgain'), onPress: run, busy };
    const suggestion = (
      <>
        <Banner icon={ScanText} message={t('betterEngine')} action={action} />
        {failure}
      </>
    );
    return { suggestion, line: null };
  }
  const line = (
    <>
      <Row
        icon={ScanText}
        label={busy ? queueWords('reading') : t('readAgain')}
        detail={t('readAgainWhy')}
        onPress={run}
      />
      {failure}
    </>
  );
  return { suggestion: null, line };
}
