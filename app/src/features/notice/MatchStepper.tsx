import * as ChevronDown from 'lucide-react-native/icons/chevron-down';
import * as ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { t } from './strings';
import type { Matches } from './use-matches';

export function MatchStepper({ matches: { all, at, step } }: { matches: Matches }): ReactNode {
  return (
    <View style={styles.stepper}>
      <IconButton icon={ChevronUp} label={t('previousMatch')} onPress={() => step(-1)} />
      <Text variant="label" aria-live="polite">
        {t('matchOf', { number: at + 1, total: all.length })}
      </Text>
      <IconButton icon={ChevronDown} label={t('nextMatch')} onPress={() => step(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
