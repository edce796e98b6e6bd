import { EventDetailScreen } from '@/screens/events/EventDetailScreen';
import { EventsScreen } from '@/screens/events/EventsScreen';
import { ExploreScreen } from '@/screens/explore/ExploreScreen';
import { PlaceDetailScreen } from '@/screens/explore/PlaceDetailScreen';

import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    PlaceDetail: { placeId: string };
    Events: undefined;
    /** `startAt` picks one occurrence of a recurring event. */
    EventDetail: { eventId: string; startAt: string };
  }
}

export const exploreRoutes: FeatureRoutes = {
  tabs: { Explore: { component: ExploreScreen } },
  screens: { PlaceDetail: PlaceDetailScreen, Events: EventsScreen, EventDetail: EventDetailScreen },
};
