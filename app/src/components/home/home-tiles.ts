import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import { CATEGORIES, CATEGORY_ICONS } from '@/constants/service-requests';
import type { useAppNavigation } from '@/navigation/useAppNavigation';

export interface HomeTile {
  icon: IconName;
  getLabel: (t: TFunction<['common', 'requests', 'travel']>) => string;
  openScreen: (navigation: ReturnType<typeof useAppNavigation>) => void;
}

const CATEGORY_TILES = CATEGORIES.map((category): HomeTile => ({
  icon: CATEGORY_ICONS[category],
  getLabel: (t) => t(`requests:categories.${category}`),
  openScreen: (navigation) => navigation.navigate('Catalog', { category }),
}));

/** In display order, three to a row. */
export const HOME_TILES: HomeTile[] = [
  ...CATEGORY_TILES,
  {
    icon: 'local-taxi',
    getLabel: (t) => t('travel:title'),
    openScreen: (navigation) => navigation.navigate('TravelServices'),
  },
  {
    icon: 'explore',
    getLabel: (t) => t('tabs.explore'),
    openScreen: (navigation) => navigation.navigate('Tabs', { screen: 'Explore' }),
  },
  {
    icon: 'chat-bubble',
    getLabel: (t) => t('tabs.chat'),
    openScreen: (navigation) => navigation.navigate('Tabs', { screen: 'Chat' }),
  },
  {
    icon: 'receipt-long',
    getLabel: (t) => t('requests:title'),
    openScreen: (navigation) => navigation.navigate('Tabs', { screen: 'Requests' }),
  },
];
