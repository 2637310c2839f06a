import type { Entry } from '@otayori/core/agenda/entries';
import { memo, type ReactNode, useState } from 'react';
import { kindName, yen } from '../../i18n/wording';
import { Box } from '../../ui/elements';
import { Mark } from '../../ui/Slip';
import { Stamp } from '../../ui/Stamp';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';
import { CORNER, SPACE, TARGET } from '../../ui/theme';
import { sameEntry } from './lines';
import { t } from './strings';
import { useMemberName, useTick } from './use-tick';

function Tickable({ entry }: { entry: Entry }): ReactNode {
  const styles = useStyles();
  const { label, checked, stampedBy, onChange } = useTick(entry);
  const [wasChecked] = useState(checked);
  const { title, kind, amountYen, assigneeId } = entry.item;
  const assignee = useMemberName(assigneeId);
  const facts = [
    kind === 'submit' && kindName(kind),
    amountYen && yen(amountYen),
    assignee && t('assignee', { name: assignee }),
  ];
  const note = facts.filter(Boolean).join(' · ');
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={note ? `${label}, ${note}` : label}
      onPress={() => onChange(!checked)}
      style={styles.thing}
    >
      {checked ? <Stamp small name={stampedBy} fresh={!wasChecked} /> : <Box style={styles.ring} />}
      <Box style={styles.words}>
        <Text tone={checked ? 'pencil' : 'ink'} style={checked && styles.struck}>
          {title}
        </Text>
        {note ? <Mark label={note} /> : null}
      </Box>
    </Touchable>
  );
}

const Thing = memo(Tickable, (before, after) => sameEntry(before.entry, after.entry));

/** Things to tick off, as many to a line as fit. */
export function Checklist({ entries }: { entries: Entry[] }): ReactNode {
  const styles = useStyles();
  return (
    <Box style={styles.list}>
      {entries.map((entry) => (
        <Thing key={entry.key} entry={entry} />
      ))}
    </Box>
  );
}

const useStyles = themedStyles((colours) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap' },
  thing: {
    minWidth: '49.9%',
    maxWidth: '100%',
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingRight: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.control,
  },
  ring: { width: 22, height: 22, margin: 1, borderRadius: 11, borderWidth: 1.5, borderColor: colours.edge },
  words: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
