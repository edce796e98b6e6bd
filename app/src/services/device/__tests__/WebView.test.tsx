import { fireEvent, render, screen } from '@testing-library/react-native';

import { WebView } from '../WebView';

jest.mock('react-native-webview', () => ({ WebView: 'NativeWebView' }));

function renderWebView() {
  const onError = jest.fn();
  render(
    <WebView
      url="https://api.example.com/pay/token"
      accessibilityLabel="Payment"
      onLoad={jest.fn()}
      onError={onError}
    />,
  );
  return { onError };
}

it.each([
  ['https://api.example.com/pay/token?lang=id', true],
  ['https://example.org/', false],
  ['https://api.example.com.example.org/', false],
  ['http://api.example.com/pay/token', false],
  ['tel:112', false],
])('allows navigation to %s: %s', (url, expected) => {
  renderWebView();

  expect(screen.root.props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

it.each([
  [409, 0],
  [502, 1],
])('reports HTTP %i as an error %i times', (statusCode, callCount) => {
  const { onError } = renderWebView();

  fireEvent(screen.root, 'httpError', { nativeEvent: { statusCode } });

  expect(onError).toHaveBeenCalledTimes(callCount);
});
