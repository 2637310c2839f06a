import * as Check from 'lucide-react-native/icons/check';
import * as Copy from 'lucide-react-native/icons/copy';
import * as Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { common } from '../i18n/common';
import { copyText } from '../platform/clipboard';
import { shareText } from '../platform/share';
import { ActionBar } from './ActionBar';
import { announce } from './announce';
import { ProblemBanner } from './Banner';
import { Button } from './Button';
import { useAction } from './use-action';

interface ShareButtonsProps {
  text: string;
  /** What is shared, where it says more than what is copied. */
  message?: string;
  copyLabel?: string;
  shareLabel?: string;
}

/** The button itself says "Copied", since a toast would lie behind a sheet. */
export function ShareButtons({ text, message = text, copyLabel, shareLabel }: ShareButtonsProps): ReactNode {
  const [copied, setCopied] = useState<string | null>(null);
  const hand = useAction(async (way: 'copy' | 'share') => {
    if (way === 'copy') await copyText(text);
    else if ((await shareText(message)) !== 'copied') return;
    setCopied(text);
    announce(common('copied'));
  });
  return (
    <>
      <ActionBar>
        <Button
          variant="secondary"
          icon={copied === text ? Check : Copy}
          label={copied === text ? common('copied') : (copyLabel ?? common('copy'))}
          onPress={() => hand.run('copy')}
        />
        <Button
          variant="secondary"
          icon={Share}
          label={shareLabel ?? common('share')}
          onPress={() => hand.run('share')}
        />
      </ActionBar>
      <ProblemBanner problem={hand.problem} />
    </>
  );
}
