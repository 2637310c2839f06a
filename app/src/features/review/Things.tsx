import type { ActionItem } from '@otayori/core/wire/rows';
import type { ReactNode } from 'react';
import { kindName } from '../../i18n/wording';
import { KindLabel } from '../../ui/KindLabel';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';
import { CORNER, SPACE, TARGET } from '../../ui/theme';
import { t } from './strings';
import type { Review } from './use-review';

interface ThingsProps {
  things: ActionItem[];
  review: Review;
  onOpen: (item: ActionItem) => void;
}

/** What to bring to an event, written along the line under it. A deleted one is struck out, and a tap brings it back. */
export function Things({ things, review, onOpen }: ThingsProps): ReactNode {
  const styles = useStyles();
  if (!things.length) return null;
  return (
    <Inline gap="xs" style={styles.things}>
      <KindLabel kind="bring" />
      {things.map((thing) => {
        const removed = thing.id in review.draft.removals;
        return (
          <Touchable
            key={thing.id}
            testID="review-thing"
            aria-label={removed ? t('undoNamed', { title: thing.title }) : `${kindName('bring')}, ${thing.title}`}
            onPress={() => (removed ? review.setRemoved(thing, false) : onOpen(thing))}
            style={styles.thing}
          >
            <Text tone={removed ? 'pencil' : 'ink'} style={removed ? styles.struck : styles.written}>
              {thing.title}
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const useStyles = themedStyles((colours) => ({
  things: { rowGap: 0 },
  thing: {
    minWidth: TARGET,
    maxWidth: '100%',
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.slip,
  },
  written: { borderBottomWidth: 1, borderColor: colours.edge },
  struck: { textDecorationLine: 'line-through' },
}));
