import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import type { IconName } from '@Components/Icon';
import { IconButton } from '@Components/IconButton';
import { ListRow } from '@Components/ListRow';
import { Sheet } from '@Components/Sheet';
import { LIFE_TEXT as TEXT } from '@Constants/Text/life';
import { SPACING } from '@Constants/Theme';
import { createReorderEdits, type ReorderEditType } from '@daylark/core';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type ReorderSheetProps = {
  visible: boolean;
  title: string;
  editType: ReorderEditType;
  /** Sorted by `order`. */
  rows: { id: string; name: string; order: number; icon: IconName; color: string }[];
  onClose: () => void;
};

/** Saves each move at once. */
export function ReorderSheet({ editType, rows, ...sheetProps }: ReorderSheetProps): ReactElement {
  const submitEdit = useSubmitEdit();
  const { getAccent } = useTheme();

  function moveRow(fromIndex: number, toIndex: number): void {
    submitEdit(createReorderEdits(editType, rows, { fromIndex, toIndex }));
  }

  return (
    <Sheet
      {...sheetProps}
      footer={<Button label={TEXT.finishReordering} onPress={sheetProps.onClose} />}
    >
      <View style={styles.list}>
        {rows.map(({ id, name, icon, color }, index) => (
          <Card key={id} style={styles.row}>
            <ListRow
              icon={icon}
              iconColor={getAccent(color)}
              title={name}
              right={
                <View style={styles.buttons}>
                  <IconButton
                    icon="arrow-up"
                    label={TEXT.moveUp(name)}
                    disabled={index === 0}
                    onPress={() => moveRow(index, index - 1)}
                  />
                  <IconButton
                    icon="arrow-down"
                    label={TEXT.moveDown(name)}
                    disabled={index === rows.length - 1}
                    onPress={() => moveRow(index, index + 1)}
                  />
                </View>
              }
            />
          </Card>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { paddingVertical: SPACING.xxs, paddingRight: 6 },
  buttons: { flexDirection: 'row' },
});
