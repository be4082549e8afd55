import { AppText } from '@Components/AppText';
import { ChipRow } from '@Components/ChipRow';
import { QUICK_ADD_TEXT } from '@Constants/Text/quickAdd';
import { SIZES, SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ReadingChip } from './ReadingChip';
import type { QuickTask } from './useQuickAdd';

/** The tasks that several pasted lines will become. */
export function QuickTaskPreview({ tasks }: { tasks: QuickTask[] }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      role="list"
      aria-label={QUICK_ADD_TEXT.taskCount(tasks.length)}
      keyboardShouldPersistTaps="handled"
      nestedScrollEnabled
      style={styles.list}
    >
      {tasks.map((task, index) => (
        <View key={index} role="listitem" style={styles.row}>
          <AppText variant="label" numberOfLines={2} style={styles.title}>
            {task.fields.title}
          </AppText>
          <View style={styles.chips}>
            <ChipRow>
              <ReadingChip task={task} field="due" />
              <ReadingChip task={task} field="recurrence" />
              <ReadingChip task={task} field="estimateMin" />
            </ChipRow>
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flexGrow: 0, maxHeight: 216 },
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chips: { maxWidth: '100%' },
}));
