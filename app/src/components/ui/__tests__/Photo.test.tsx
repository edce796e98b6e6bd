import { renderComponent } from '@dev/testing/render-component';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { Photo } from '../Photo';
import { UnavailablePhoto } from '../UnavailablePhoto';

afterEach(() => act(() => onlineManager.setOnline(true)));

function renderFailedPhoto(artwork?: string) {
  renderComponent(
    <Photo
      url="file:///photo.jpg"
      artwork={artwork}
      alt="Waterfall"
      fallback={<UnavailablePhoto />}
    />,
  );
  fireEvent(screen.getByLabelText('Waterfall'), 'error', { nativeEvent: { error: 'No reply' } });
}

it('says that a photo which failed offline loads after reconnecting', () => {
  onlineManager.setOnline(false);
  renderFailedPhoto();
  expect(screen.getByText('This photo loads when you reconnect.')).toBeOnTheScreen();
});

it('requests a failed photo again after reconnecting', () => {
  onlineManager.setOnline(false);
  renderFailedPhoto();
  act(() => onlineManager.setOnline(true));
  expect(screen.getByLabelText('Waterfall')).toHaveProp('recyclingKey', 'file:///photo.jpg');
});

it('shows the illustration in place of a failed photo', () => {
  renderFailedPhoto('scene-waterfall');
  expect(screen.getByLabelText('Waterfall')).toHaveProp('recyclingKey', 'scene-waterfall');
});
