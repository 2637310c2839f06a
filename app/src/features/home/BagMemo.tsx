import type { Bag } from '@otayori/core/agenda/day';
import type { Entry } from '@otayori/core/agenda/entries';
import type { CalendarDate } from '@otayori/core/dates';
import * as Clock from 'lucide-react-native/icons/clock';
import * as Flag from 'lucide-react-native/icons/flag';
import * as JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { common } from '../../i18n/common';
import { shortDate, yen } from '../../i18n/wording';
import { Box, Defs, Path, Pattern, Rect, Svg } from '../../ui/elements';
import { Mark, Slip } from '../../ui/Slip';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/ThemeProvider';
import { CORNER, SPACE } from '../../ui/theme';
import { Checklist } from '../agenda/Checklist';
import { timeOf } from '../agenda/EntryFacts';
import { t } from './strings';

const withTime = (entry: Entry): string => [timeOf(entry), entry.item.title].filter(Boolean).join(' ');

function ChildsBag({ bag }: { bag: Bag }): ReactNode {
  const { child, changes, events, checklist } = bag;
  const unchecked = [...changes, ...events, ...checklist].some((entry) => entry.unchecked);
  return (
    <Stack gap="xs" testID={`bag-${child?.name ?? 'family'}`}>
      <Inline style={{ rowGap: SPACE.xs }}>
        {child && <Slip label={child.name} colour={child.color} />}
        {changes.map((entry) => (
          <Mark key={entry.key} tone="red" icon={Clock} label={withTime(entry)} />
        ))}
        {events.map((entry) => (
          <Mark key={entry.key} icon={Flag} label={withTime(entry)} />
        ))}
        {bag.yen > 0 && <Mark tone="accent" icon={JapaneseYen} label={t('money', { amount: yen(bag.yen) })} />}
        {unchecked && <Mark tone="amber" label={common('unchecked')} />}
      </Inline>
      <Checklist entries={checklist} />
    </Stack>
  );
}

const ground = { zIndex: -1 };

function SquaredPaper(): ReactNode {
  const { colours } = useTheme();
  return (
    <Box aria-hidden style={[StyleSheet.absoluteFill, ground]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id="squares" width={14} height={14} patternUnits="userSpaceOnUse">
            <Path d="M14 0.5H0.5V14" fill="none" stroke={colours.rule} strokeOpacity={0.35} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#squares)" />
      </Svg>
    </Box>
  );
}

/** A memo taped to the top of Home: what each child takes along, and how the day differs. */
export function BagMemo({ day, today, bags }: { day: CalendarDate; today: CalendarDate; bags: Bag[] }): ReactNode {
  const styles = useStyles();
  const things = bags.flatMap(({ checklist }) => checklist);
  const left = things.filter(({ done }) => !done).length;
  return (
    <Box testID="bag" style={styles.memo}>
      <SquaredPaper />
      <Box style={styles.tape} />
      <Box>
        <Text variant="heading" level={2}>
          {t(day === today ? 'bagToday' : 'bagTomorrow')}
        </Text>
        <Text variant="caption" tone="pencil" aria-live="polite">
          {`${shortDate(day)} · ${things.length ? (left ? t('bagLeft', { count: left }) : t('bagReady')) : t('bagEmpty')}`}
        </Text>
      </Box>
      {bags.map((bag) => (
        <ChildsBag key={bag.child?.id ?? ''} bag={bag} />
      ))}
    </Box>
  );
}

const useStyles = themedStyles((colours) => ({
  memo: {
    position: 'relative',
    zIndex: 0,
    gap: SPACE.m,
    marginTop: SPACE.m,
    padding: SPACE.l,
    paddingBottom: SPACE.m,
    borderWidth: 1,
    borderColor: colours.rule,
    borderRadius: CORNER.slip,
    backgroundColor: colours.sheet,
  },
  tape: {
    position: 'absolute',
    top: -9,
    left: '50%',
    width: 76,
    height: 18,
    marginLeft: -38,
    backgroundColor: colours.margin,
    opacity: 0.75,
    transform: [{ rotate: '-3deg' }],
  },
}));
