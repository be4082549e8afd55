import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { HOME_TEXT } from '@Constants/Text/home';
import { SPACING } from '@Constants/Theme';
import { formatLongDate } from '@daylark/core';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function DateHeader({ onQuickAdd }: { onQuickAdd: () => void }): ReactElement {
  const user = useUser();
  const today = useToday();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="label" color="textMuted">
          {HOME_TEXT.today}
        </AppText>
        <AppText role="heading" variant="heading">
          {formatLongDate(today, user)}
        </AppText>
      </View>
      <IconButton icon="plus" label={HOME_TEXT.quickAdd} onPress={onQuickAdd} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.xxs },
  text: { flex: 1 },
});
