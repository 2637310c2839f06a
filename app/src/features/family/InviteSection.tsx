import { wallTime } from '@otayori/core/dates';
import { LIMITS } from '@otayori/core/limits';
import { webLink } from '@otayori/core/links';
import type { Family } from '@otayori/core/wire/rows';
import * as QrIcon from 'lucide-react-native/icons/qr-code';
import * as RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import { useMembers } from '../../data/react/row-hooks';
import { usePublicUrl } from '../../data/react/session-hooks';
import { useHour, useToday } from '../../data/react/time-hooks';
import { Banner, ProblemBanner } from '../../ui/Banner';
import { Code } from '../../ui/Code';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { ShareButtons } from '../../ui/ShareButtons';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { LinkQr } from './LinkQr';
import { t } from './strings';
import { momentText, useWallClock } from './use-wall-clock';

export function InviteSection({ family, isOwner }: { family: Family; isOwner: boolean }): ReactNode {
  const { account } = useEngine();
  const { inviteCode: code, name } = family;
  const link = webLink('join', usePublicUrl(), code);
  const full = useMembers().length >= LIMITS.members;
  const expiry = useWallClock()(family.inviteExpiresAt);
  const expired = `${expiry.date} ${expiry.time}` < `${useToday()} ${wallTime(useHour())}`;
  const renew = useAction(() => account.newInviteCode());
  const [showingQr, showQr] = useState(false);
  return (
    <Section title={t('invite')}>
      <Stack gap="m" style={{ paddingTop: SPACE.m }}>
        {full && <Banner tone="amber" message={t('full', { most: LIMITS.members })} />}
        {expired ? (
          <Banner tone="amber" message={t(isOwner ? 'expiredForOwner' : 'expired')} />
        ) : (
          <>
            <Code code={code} testID="invite-code" />
            <Text variant="caption" tone="pencil">
              {t('inviteHint', { moment: momentText(expiry) })}
            </Text>
            <ShareButtons
              text={link}
              message={t('inviteMessage', { family: name, link, code })}
              copyLabel={t('copyLink')}
              shareLabel={t('sendLink')}
            />
          </>
        )}
        <ProblemBanner problem={renew.problem} />
      </Stack>
      {!expired && <Row icon={QrIcon} label={t('showQr')} onPress={() => showQr(true)} />}
      {isOwner && <Row icon={RefreshCw} label={t('newCode')} detail={t('newCodeHint')} onPress={renew.run} />}
      {showingQr && (
        <Sheet title={t('invite')} onClose={() => showQr(false)}>
          <LinkQr kind="join" code={code} />
        </Sheet>
      )}
    </Section>
  );
}
