import { WebView } from 'react-native-webview';

// The library hands a URL outside its whitelist to another app. Listing every origin sends each
// navigation to isAllowedRequest instead, which blocks it.
const ALL_ORIGINS = ['*'];

function isAllowedRequest({ url }) {
  // iOS also asks about the empty frames of a page.
  return /^(https:\/\/|about:(blank|srcdoc)$)/.test(url);
}

/** Displays the page at `url`, with no persistent cookies or cache. */
export function WebPage({ url, title, onLoad, onError }) {
  return (
    <WebView
      incognito
      source={{ uri: url }}
      accessibilityLabel={title}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isAllowedRequest}
      setSupportMultipleWindows={false}
      onLoad={onLoad}
      onError={onError}
      onHttpError={({ nativeEvent }) => {
        // A 403 can be a verification page that the user must see in order to go on.
        if (nativeEvent.statusCode !== 403) onError();
      }}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
