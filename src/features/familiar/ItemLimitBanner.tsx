import type { ReactNode } from 'react';

import { Banner } from '@/ui';

import { MAX_ITEM_COUNT } from './itemRules';

export function ItemLimitBanner(): ReactNode {
  return (
    <Banner
      tone="warning"
      icon="albums-outline"
      message={`The list holds ${MAX_ITEM_COUNT} people, words and places. Remove one to add another.`}
    />
  );
}
