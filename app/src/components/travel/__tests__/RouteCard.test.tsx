import { renderComponent } from '@dev/testing/render-component';
import { screen } from '@testing-library/react-native';

import { AIRPORT_COORDINATES } from '@/constants/bookings';

import { RouteCard } from '../RouteCard';

it("names the airport in the reader's language, whatever label was stored", () => {
  renderComponent(
    <RouteCard
      pickup={{ kind: 'airport', label: 'Bandara Ngurah Rai (DPS)', ...AIRPORT_COORDINATES }}
      dropOff={{ kind: 'property', label: 'Villa Kemuning, Ubud', lat: -8.5, lng: 115.26 }}
      estimate={null}
      onPressEnd={jest.fn()}
    />,
  );
  expect(screen.getByText('Ngurah Rai Airport (DPS)')).toBeOnTheScreen();
});
