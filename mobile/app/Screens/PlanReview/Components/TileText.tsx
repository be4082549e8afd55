import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { SIZES, SPACING } from '@Constants/Theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type TileTextProps = {
  title: string;
  lines: readonly string[];
  /** A last line that says what a replan changes. */
  note?: string;
  isMuted?: boolean;
  onPress?: () => void;
};

/** The text of a timeline tile. It fills the tile, so all of it but its switch is the tap target. */
export function TileText({ title, lines, note, isMuted, onPress }: TileTextProps): ReactElement {
  const content = (
    <>
      <AppText variant="bodyStrong" color={isMuted ? 'textMuted' : 'text'} numberOfLines={2}>
        {title}
      </AppText>
      {lines.map((line) => (
        <AppText key={line} variant="caption" color="textMuted">
          {line}
        </AppText>
      ))}
      {note ? (
        <AppText variant="caption" color="primaryText">
          {note}
        </AppText>
      ) : null}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.text}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.text}>{content}</View>
  );
}

const styles = StyleSheet.create({
  text: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
});
