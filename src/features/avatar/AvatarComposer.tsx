import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { AgeGroup, Avatar } from '@/core/api/generated';
import { useIsOffline } from '@/core/network/connectivityStore';
import { radii, spacing } from '@/design-system';
import { Card, ErrorBanner, type Option, SegmentedControl, Skeleton } from '@/ui';

import type { PreviewState } from './avatarQueries';
import { areAvatarsEqual } from './avatarRules';
import {
  AccessoryPanel,
  AnimalPanel,
  HairPanel,
  OutfitPanel,
  type PanelProps,
  SkinPanel,
} from './ComposerPanels';

const SKIN_CARD_HEIGHT = 210;
const DEFAULT_ANIMAL = 'puppy';

const PANEL_BY_TAB = {
  skin: SkinPanel,
  hair: HairPanel,
  accessories: AccessoryPanel,
  outfit: OutfitPanel,
};
type Tab = keyof typeof PANEL_BY_TAB;

const TABS: Option<Tab>[] = [
  { id: 'skin', label: 'Skin' },
  { id: 'hair', label: 'Hair' },
  { id: 'accessories', label: 'Extras' },
  { id: 'outfit', label: 'Clothes' },
];

type FigureKind = AgeGroup | 'animal';

const FIGURE_KINDS: Option<FigureKind>[] = [
  { id: 'baby', label: 'Baby' },
  { id: 'child', label: 'Child' },
  { id: 'adult', label: 'Adult' },
  { id: 'elder', label: 'Elder' },
  { id: 'animal', label: 'Pet' },
];

function FigureKindControl({ avatar, onChange }: PanelProps): ReactNode {
  return (
    <SegmentedControl<FigureKind>
      aria-label="Drawn as"
      options={FIGURE_KINDS}
      value={avatar.animal ? 'animal' : avatar.ageGroup}
      onChange={(kind) =>
        onChange(
          kind === 'animal'
            ? { animal: avatar.animal ?? DEFAULT_ANIMAL }
            : { animal: undefined, ageGroup: kind },
        )
      }
    />
  );
}

function TabbedPanels(panelProps: PanelProps): ReactNode {
  const [selectedTab, setSelectedTab] = useState<Tab>('skin');
  const hasAccessories = panelProps.preview.accessories.length > 0;
  const tabs = TABS.filter(({ id }) => id !== 'accessories' || hasAccessories);
  const tab = tabs.some(({ id }) => id === selectedTab) ? selectedTab : 'skin';
  const Panel = PANEL_BY_TAB[tab];
  return (
    <>
      <SegmentedControl
        aria-label="Part to change"
        options={tabs}
        value={tab}
        onChange={setSelectedTab}
      />
      <Panel {...panelProps} />
    </>
  );
}

interface AvatarComposerProps extends PreviewState {
  /** The avatar being previewed. Null while the server's default applies. */
  value: Avatar | null;
  onChange: (avatar: Avatar) => void;
  /** Offers the age groups and animals, which only a familiar person can have. */
  hasFigureKinds?: boolean;
}

export function AvatarComposer({
  value,
  onChange,
  hasFigureKinds = false,
  preview,
  error,
  retryPreview,
}: AvatarComposerProps): ReactNode {
  const isOffline = useIsOffline();
  const errorBanner = <ErrorBanner error={error} onRetry={retryPreview} />;
  if (!preview) {
    return error ? errorBanner : <Skeleton height={SKIN_CARD_HEIGHT} borderRadius={radii.card} />;
  }

  // A pick shows at once. The server's answer then replaces what the age group lacks.
  const isAnswered = value && preview.input.avatar && areAvatarsEqual(value, preview.input.avatar);
  const avatar = value && !isAnswered ? value : preview.avatar;
  const panelProps: PanelProps = {
    avatar,
    preview,
    onChange: (changes) => onChange({ ...avatar, ...changes }),
  };
  return (
    <>
      {!isOffline && errorBanner}
      {hasFigureKinds && <FigureKindControl {...panelProps} />}
      <Card style={styles.card}>
        {avatar.animal ? <AnimalPanel {...panelProps} /> : <TabbedPanels {...panelProps} />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
});
