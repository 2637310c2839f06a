import type { Entry } from '@otayori/core/agenda/entries';
import * as ChevronDown from 'lucide-react-native/icons/chevron-down';
import * as ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { listed } from '../../i18n/wording';
import { Box } from '../../ui/elements';
import { Icon } from '../../ui/Icon';
import { KindLabel } from '../../ui/KindLabel';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { TARGET } from '../../ui/theme';
import { Checklist } from './Checklist';
import { t } from './strings';

/** What is brought to an event: a line to read while the day is ahead, which opens into a list to tick. */
export function EventThings({ things, due }: { things: Entry[]; due: boolean }): ReactNode {
  const [open, setOpen] = useState(due);
  const left = things.filter(({ done }) => !done).map(({ item }) => item.title);
  return (
    <>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.line}>
        <Inline style={styles.words}>
          <KindLabel kind="bring" />
          {!open && <Text variant="caption">{left.length ? listed(left) : t('packed')}</Text>}
        </Inline>
        <Box style={styles.chevron}>
          <Icon glyph={open ? ChevronUp : ChevronDown} tone="accent" size={18} />
        </Box>
      </Touchable>
      {open && <Checklist entries={things} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TARGET, flexDirection: 'row', alignItems: 'flex-start', paddingVertical: 12 },
  words: { flex: 1 },
  chevron: { width: TARGET, alignItems: 'center' },
});
