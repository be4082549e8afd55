import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { SPACING, type ThemeColor } from '@Constants/Theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type TimelineRowProps = {
  icon: IconName;
  time: string;
  title: string;
  /** Colours the icon and the time. */
  accentColor: ThemeColor;
};

export function TimelineRow({ icon, time, title, accentColor }: TimelineRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={accentColor} />
      <AppText variant="label" numberOfLines={2} style={styles.text}>
        <AppText variant="label" color={accentColor}>
          {time}
        </AppText>
        {` · ${title}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
