import { renderComponent } from '@dev/testing/render-component';
import { act, screen, within } from '@testing-library/react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { showToast } from '../Toast';

it('shows a toast above the open keyboard', () => {
  const openKeyboard = { ...KeyboardController.state(), isVisible: true, height: 300 };
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(openKeyboard));
  renderComponent(null);

  act(() => showToast({ message: 'Saved' }));

  const toastArea = screen.getByTestId('toast-area');
  expect(within(toastArea).getByText('Saved')).toBeOnTheScreen();
  expect(toastArea).toHaveStyle({ bottom: 300 });
});
