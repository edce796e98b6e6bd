import { WebView as NativeWebView } from 'react-native-webview';

import type { WebViewProps } from './types';

// The library hands a URL outside its allow list to another app, so every URL passes that list and
// `onShouldStartLoadWithRequest` decides.
const EVERY_ORIGIN = ['*'];

export function WebView({ url, accessibilityLabel, onLoad, onError }: WebViewProps) {
  const allowedPrefix = `${new URL(url).origin}/`;
  return (
    <NativeWebView
      source={{ uri: url }}
      aria-label={accessibilityLabel}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={(request) => request.url.startsWith(allowedPrefix)}
      setSupportMultipleWindows={false}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      onLoad={onLoad}
      onError={onError}
      onHttpError={({ nativeEvent }) => nativeEvent.statusCode >= 500 && onError()}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
