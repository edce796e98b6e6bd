import { renderComponent } from '@dev/testing/render-component';
import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen } from '../Screen';
import { ScrollBody } from '../ScrollBody';
import { Text } from '../Text';

it('keeps the focused field above a tall footer', () => {
  const footerHeight = 180;
  renderComponent(
    <Screen footer={<Text>Total</Text>}>
      <ScrollBody>
        <Text>Note</Text>
      </ScrollBody>
    </Screen>,
  );

  fireEvent(screen.getByText('Total'), 'layout', {
    nativeEvent: { layout: { height: footerHeight } },
  });

  const { bottomOffset } = screen.UNSAFE_getByType(KeyboardAwareScrollView).props;
  expect(bottomOffset).toBeGreaterThan(footerHeight);
});
