import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Account } from '@/core/api/generated';
import { type ColorName, colors, type ImageName, sizes, spacing } from '@/design-system';
import { useAccountQuery } from '@/features/account/accountQueries';
import { cardStyle, Icon, SpotPicture, Text, Touchable } from '@/ui';

const MIN_CARD_WIDTH = 130;
const LOCKED_STATUS = 'With a plan';

interface HubCardProps {
  title: string;
  status: string;
  path: string;
  picture: ImageName;
  pictureSize: number;
  palette: Record<'fill' | 'title' | 'status', ColorName>;
}

function HubCard({ title, status, path, picture, pictureSize, palette }: HubCardProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={`${title}. ${status}`}
      onPress={() => router.navigate(path)}
      style={[
        cardStyle,
        styles.card,
        { flexBasis: MIN_CARD_WIDTH * fontScale, backgroundColor: colors[palette.fill] },
      ]}
    >
      <SpotPicture
        name={picture}
        size={pictureSize * Math.min(width / sizes.designWidth, 1)}
        style={styles.picture}
      />
      <View>
        {title.split(' ').map((word) => (
          <Text key={word} variant="heading" color={palette.title} style={styles.titleLine}>
            {word}
          </Text>
        ))}
      </View>
      <View style={styles.status}>
        {status === LOCKED_STATUS && <Icon name="lock-closed" size={13} color={palette.status} />}
        <Text variant="caption" color={palette.status}>
          {status}
        </Text>
      </View>
    </Touchable>
  );
}

function getTalkStatus({ talkStartsRemaining }: Account): string {
  if (talkStartsRemaining === null) return 'Unlimited';
  return talkStartsRemaining === 0 ? LOCKED_STATUS : `${talkStartsRemaining} free`;
}

function getSleepStatus({ tier }: Account): string {
  return tier === 'none' ? LOCKED_STATUS : 'Drift off';
}

export function HubCards(): ReactNode {
  const { data: account } = useAccountQuery();
  return (
    <View style={styles.row}>
      <HubCard
        title="Talk Together"
        status={account ? getTalkStatus(account) : ''}
        path="/talk"
        picture="elephant"
        pictureSize={78}
        palette={{ fill: 'successSoft', title: 'text', status: 'success' }}
      />
      <HubCard
        title="Sleep Sounds"
        status={account ? getSleepStatus(account) : ''}
        path="/sleep"
        picture="logo"
        pictureSize={64}
        palette={{ fill: 'nightSurface', title: 'nightText', status: 'nightTextMuted' }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: {
    flexGrow: 1,
    minHeight: 170,
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: 6,
  },
  titleLine: { marginVertical: -3 },
  picture: { position: 'absolute', right: spacing.xs, bottom: spacing.gutter },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
