import { ContentScreen } from '@/screens/content/ContentScreen';
import { EditEventScreen } from '@/screens/content/EditEventScreen';
import { EditPlaceScreen } from '@/screens/content/EditPlaceScreen';
import { ManageEventsScreen } from '@/screens/content/ManageEventsScreen';
import { ManagePlacesScreen } from '@/screens/content/ManagePlacesScreen';
import type { CalendarEvent } from '@/services/queries/events';
import type { Place } from '@/services/queries/places';

import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    ManagePlaces: undefined;
    EditPlace: { place?: Place };
    ManageEvents: undefined;
    EditEvent: { event?: CalendarEvent };
  }
}

export const contentRoutes: FeatureRoutes = {
  tabs: { Content: { component: ContentScreen } },
  screens: {
    ManagePlaces: ManagePlacesScreen,
    EditPlace: EditPlaceScreen,
    ManageEvents: ManageEventsScreen,
    EditEvent: EditEventScreen,
  },
};
