import type { WebViewProps } from '@/services/device/types';

export function BrowserWebView({ url, accessibilityLabel, onLoad }: WebViewProps) {
  return (
    <iframe
      src={url}
      title={accessibilityLabel}
      sandbox="allow-forms allow-same-origin allow-scripts"
      onLoad={onLoad}
      style={{ flex: 1, border: 0 }}
    />
  );
}
