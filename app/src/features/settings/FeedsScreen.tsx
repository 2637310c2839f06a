import * as CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import * as Plus from 'lucide-react-native/icons/plus';
import * as Users from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { Linking, View } from 'react-native';
import { codeOf } from '../../data/problem';
import { useEngine } from '../../data/react/DataProvider';
import { useChildren } from '../../data/react/row-hooks';
import { useOnline } from '../../data/react/use-online';
import type { CalendarFeed } from '../../data/session/account';
import { Banner, ProblemBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { ShareButtons } from '../../ui/ShareButtons';
import { Sheet } from '../../ui/Sheet';
import { Swatch } from '../../ui/Slip';
import { Stack } from '../../ui/Stack';
import { EmptyState, Loading } from '../../ui/States';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { t } from './strings';

function Feed({ feed, onRevoked }: { feed: CalendarFeed; onRevoked: () => unknown }): ReactNode {
  const { account } = useEngine();
  const child = useChildren().find(({ id }) => id === feed.childId);
  const [revoking, setRevoking] = useState(false);
  const subscribe = useAction(() => Linking.openURL(feed.url.replace(/^https?:/, 'webcal:')));
  return (
    <Section
      title={child?.name ?? t('feedFamily')}
      aside={<Button variant="quiet" label={t('feedRevoke')} onPress={() => setRevoking(true)} />}
    >
      <Stack gap="s" style={{ paddingTop: SPACE.m }}>
        <Text testID="feed-url" variant="caption" tone="pencil" selectable>
          {feed.url}
        </Text>
        <ShareButtons text={feed.url} copyLabel={t('feedCopy')} />
        <Button variant="secondary" icon={CalendarPlus} label={t('feedSubscribe')} onPress={subscribe.run} />
        <ProblemBanner problem={subscribe.problem} />
      </Stack>
      {revoking && (
        <Dialog
          danger
          title={t('feedRevokeTitle')}
          message={t('feedRevokeMessage')}
          confirmLabel={t('feedRevoke')}
          onConfirm={() => account.deleteFeed(feed.id).then(onRevoked)}
          onCancel={() => setRevoking(false)}
        />
      )}
    </Section>
  );
}

export function FeedsScreen(): ReactNode {
  const { account } = useEngine();
  const children = useChildren();
  const { data: feeds, error, mutate } = useOnline('feeds', account.feeds);
  const [choosing, setChoosing] = useState(false);
  const make = useAction(async (childId?: string) => {
    setChoosing(false);
    await account.addFeed(childId);
    await mutate();
  });
  const start = (): unknown => (children.length ? setChoosing(true) : make.run());
  return (
    <Screen title={t('feeds')} actions={<Button icon={Plus} label={t('feedMake')} busy={make.busy} onPress={start} />}>
      <ProblemBanner problem={make.problem ?? (error && codeOf(error))} onRetry={make.problem ? start : mutate} />
      {!feeds && !error && <Loading />}
      {feeds &&
        (feeds.length ? (
          <Banner message={t('feedsHint')} />
        ) : (
          <EmptyState title={t('feedsEmpty')} message={t('feedsHint')} />
        ))}
      {feeds?.map((feed) => (
        <Feed key={feed.id} feed={feed} onRevoked={() => mutate()} />
      ))}
      {choosing && (
        <Sheet title={t('feedWhose')} onClose={() => setChoosing(false)}>
          <View>
            <Row icon={Users} label={t('feedFamily')} onPress={make.run} />
            {children.map(({ id, name, color }) => (
              <Row key={id} leading={<Swatch colour={color} />} label={name} onPress={() => make.run(id)} />
            ))}
          </View>
        </Sheet>
      )}
    </Screen>
  );
}
