import { LIMITS } from '@otayori/core/limits';
import * as X from 'lucide-react-native/icons/x';
import { type ReactNode, useDeferredValue, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Box } from '../../ui/elements';
import { frame, Screen } from '../../ui/Screen';
import { Input } from '../../ui/TextField';
import { SPACE, TARGET } from '../../ui/theme';
import { SideBySide, useNoticePane } from '../shell/SideBySide';
import { Results } from './Results';
import { t } from './strings';

export function SearchScreen(): ReactNode {
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const q = useDeferredValue(typed);
  const pane = useNoticePane();
  const clear = (): void => {
    setTyped('');
    input.current?.focus();
  };
  return (
    <SideBySide pane={pane}>
      <Screen title={t('title')} scroll={false}>
        <Box style={[frame.margins, styles.field]}>
          <Input
            ref={input}
            label={t('field')}
            placeholder={t('example')}
            autoFocus
            autoCorrect={false}
            autoCapitalize="none"
            enterKeyHint="search"
            maxLength={LIMITS.searchQueryMax}
            value={typed}
            onChangeText={setTyped}
            style={styles.input}
          />
          <Box style={styles.clear}>
            {typed !== '' && <IconButton icon={X} tone="pencil" label={t('clear')} onPress={clear} />}
          </Box>
        </Box>
        <Results q={q} shownId={pane.shown?.id} onOpen={pane.open} />
      </Screen>
    </SideBySide>
  );
}

const styles = StyleSheet.create({
  field: { position: 'relative', justifyContent: 'center', paddingVertical: SPACE.xs },
  input: { paddingRight: TARGET },
  clear: { position: 'absolute', right: SPACE.l },
});
