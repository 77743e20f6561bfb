import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from './types';

export function HtmlView({ html, label }: HtmlViewProps) {
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={label}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      javaScriptEnabled={false}
      // Android would enlarge the text of a page scaled to the phone's width.
      minimumFontSize={1}
      nestedScrollEnabled
    />
  );
}
