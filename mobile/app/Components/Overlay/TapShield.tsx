import { SIZES } from '@Constants/Theme';
import { getShieldPoint, subscribeToShield } from '@Utils/tapShield';
import { type ReactElement, useRef, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

/** Covers the point of `shieldRecentPress`. The rest of the screen stays usable. */
export function TapShield(): ReactElement {
  const point = useSyncExternalStore(subscribeToShield, getShieldPoint);
  const hostRef = useRef<View>(null);
  const [origin, setOrigin] = useState({ x: 0, y: 0 });
  const measureOrigin = (): void =>
    hostRef.current?.measure((_left, _top, _width, _height, x, y) => setOrigin({ x, y }));

  return (
    <View ref={hostRef} collapsable={false} onLayout={measureOrigin} style={styles.host}>
      {point && (
        <View
          collapsable={false}
          onStartShouldSetResponder={() => true}
          style={[styles.shield, { left: point.x - origin.x, top: point.y - origin.y }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    inset: 0,
    zIndex: 1000,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  shield: {
    position: 'absolute',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    margin: -SIZES.touchTarget / 2,
  },
});
