import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import type { ColorToken } from '@Constants/Theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type NoteLineProps = { icon: IconName; text: string; color?: ColorToken };

export function NoteLine({ icon, text, color = 'textMuted' }: NoteLineProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="caption" color="textMuted" numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
