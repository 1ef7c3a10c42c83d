import { useEffect, useEffectEvent, useState } from 'react';

/** Stands in for the web view. An iframe reports no network error, so a request tests `url` first. */
export function WebPage({ url, title, onLoad, onError }) {
  const [isReachable, setIsReachable] = useState(false);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    fetch(url, { mode: 'no-cors' }).then(
      () => setIsReachable(true),
      () => reportError(),
    );
  }, [url]);
  return (
    isReachable && <iframe src={url} title={title} style={{ flex: 1, border: 0 }} onLoad={onLoad} />
  );
}
