import { useRef } from 'react';
import { ActivityIndicator, View } from 'react-native';

const PULL_THRESHOLD = 80;

/** Stands in for pull to refresh. react-native-web passes the scroll view as `children`. */
export function RefreshControl({ refreshing, onRefresh, tintColor, style, children }) {
  const startYRef = useRef(Infinity);

  function startPull(event) {
    const isAtTop = event.currentTarget.lastElementChild.scrollTop === 0;
    startYRef.current = isAtTop ? event.touches[0].clientY : Infinity;
  }

  function endPull(event) {
    if (event.changedTouches[0].clientY - startYRef.current > PULL_THRESHOLD) onRefresh();
  }

  return (
    <View style={style} onTouchStart={startPull} onTouchEnd={endPull}>
      {refreshing && <ActivityIndicator aria-hidden color={tintColor} />}
      {children}
    </View>
  );
}
