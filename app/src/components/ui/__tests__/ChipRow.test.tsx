import { renderComponent } from '@dev/testing/render-component';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
const windowWidth = Dimensions.get('window').width;

function renderSelectedChip(x: number) {
  scrollTo.mockClear();
  renderComponent(
    <ChipRow>
      <Chip label="Drinks" isSelected onPress={jest.fn()} />
    </ChipRow>,
  );
  fireEvent(screen.getByRole('button', { name: 'Drinks' }), 'layout', {
    nativeEvent: { layout: { x, y: 0, width: 100, height: 36 } },
  });
}

it('centres a selected chip that starts outside the window', () => {
  renderSelectedChip(windowWidth);
  expect(scrollTo).toHaveBeenCalledWith({ x: windowWidth / 2 + 50, animated: false });
});

it('does not scroll for a selected chip that starts in view', () => {
  renderSelectedChip(windowWidth - 100);
  expect(scrollTo).not.toHaveBeenCalled();
});
