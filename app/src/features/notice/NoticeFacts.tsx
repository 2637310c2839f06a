import type { Member } from '@otayori/core/wire/rows';
import * as Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useChildren, useMembers, useTags } from '../../data/react/row-hooks';
import type { NoticeRow } from '../../data/replica/rows';
import { listed } from '../../i18n/wording';
import { Mark, Slip } from '../../ui/Slip';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { t as itemWords } from '../item/strings';
import { DateAndIssuer } from '../notices/NoticeCard';
import { t } from './strings';

const namesOf = (members: Member[]): string =>
  listed(members.map(({ displayName }) => displayName || itemWords('unnamed')));

/** Its date, issuer and source, whose it is, its tags, and who in the family has seen it. */
export function NoticeFacts({ notice }: { notice: NoticeRow }): ReactNode {
  const members = useMembers();
  const slips = [...useChildren(), ...useTags()].filter(
    ({ id }) => notice.childIds.includes(id) || notice.tagIds.includes(id),
  );
  const seen = members.filter(({ id }) => notice.seenBy.includes(id));
  const unseen = members.filter((member) => !seen.includes(member));
  return (
    <Stack gap="xs">
      <Inline>
        <DateAndIssuer notice={notice} />
        <Text variant="caption" tone="pencil">
          {t('source', { source: t(notice.sourceType), count: notice.pageCount })}
        </Text>
      </Inline>
      <Inline>
        {slips.map(({ id, name, color }) => (
          <Slip key={id} label={name} colour={color} />
        ))}
        {members.length > 1 && seen.length > 0 && <Mark icon={Eye} label={t('seenBy', { names: namesOf(seen) })} />}
        {members.length > 1 && unseen.length > 0 && <Mark label={t('notSeenBy', { names: namesOf(unseen) })} />}
      </Inline>
    </Stack>
  );
}
