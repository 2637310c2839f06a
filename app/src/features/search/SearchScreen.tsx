import { LIMITS } from '@otayori/core/limits';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useDeferredValue, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useSearch } from '../../data/react/text-hooks';
import { announce } from '../../ui/announce';
import { IconButton } from '../../ui/Button';
import { List } from '../../ui/List';
import { frame, Screen } from '../../ui/Screen';
import { EmptyState, Loading } from '../../ui/States';
import { Input } from '../../ui/TextField';
import { SPACE, TARGET } from '../../ui/theme';
import { SideBySide, useNoticePane } from '../shell/SideBySide';
import { ResultRow } from './ResultRow';
import { t } from './strings';

const TYPING_PAUSE_MS = 700;

export function SearchScreen(): ReactNode {
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const q = useDeferredValue(typed);
  const { results, query, ready } = useSearch(q);
  const pane = useNoticePane();
  const count = query && ready ? results.length : null;
  useEffect(() => {
    if (count === null) return;
    const timer = setTimeout(() => announce(count ? t('found', { count }) : t('none')), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [count]);
  const clear = (): void => {
    setTyped('');
    input.current?.focus();
  };
  const nothingFound = ready ? <EmptyState drawing="search" title={t('none')} message={t('noneHint')} /> : <Loading />;
  const prompt = (
    <EmptyState drawing="search" title={t('prompt')} message={t('promptHint', { least: LIMITS.searchQueryMin })} />
  );
  return (
    <SideBySide pane={pane}>
      <Screen title={t('title')} scroll={false}>
        <View style={[frame.margins, styles.field]}>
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
          <View style={styles.clear}>
            {typed !== '' && <IconButton icon={X} tone="pencil" label={t('clear')} onPress={clear} />}
          </View>
        </View>
        <List
          // A new list draws its first screenful only; the old one would redraw every row that it had reached.
          key={q}
          data={results}
          initialNumToRender={7}
          keyExtractor={({ notice }) => notice.id}
          renderItem={({ item }) =>
            query && (
              <ResultRow
                {...item}
                query={query}
                current={item.notice.id === pane.shown?.id}
                onPress={() => pane.open({ id: item.notice.id, q })}
              />
            )
          }
          ListEmptyComponent={query ? nothingFound : prompt}
        />
      </Screen>
    </SideBySide>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center', paddingVertical: SPACE.xs },
  input: { paddingRight: TARGET },
  clear: { position: 'absolute', right: SPACE.l },
});
