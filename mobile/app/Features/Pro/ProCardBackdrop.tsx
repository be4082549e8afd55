import { RADIUS } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const RING_SCALES = [1, 1.55, 2.2];

/** `centerX` is the distance of the rings' centre from the card's left edge. */
type ProCardBackdropProps = { centerX: number; radius: number };

/** Fills its card with the primary colour and concentric rings, as a sunrise behind Lark. */
export function ProCardBackdrop({ centerX, radius }: ProCardBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      {RING_SCALES.map((scale) => {
        const size = 2 * radius * scale;
        return (
          <View
            key={scale}
            style={[
              styles.ring,
              { width: size, height: size, left: centerX - size / 2, marginTop: -size / 2 },
            ]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.primary },
  // Darkening, unlike lightening, keeps white text above a contrast of 4.5.
  ring: {
    position: 'absolute',
    top: '50%',
    borderRadius: RADIUS.pill,
    opacity: 0.09,
    backgroundColor: colors.backdrop,
  },
}));
