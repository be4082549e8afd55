import { ListRow, type ListRowProps } from '@Components/ListRow';
import { CONTROLS_TEXT } from '@Constants/Text/controls';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

/** Shows a spinner, and ignores presses, while its action runs. */
export function ActionRow({
  isRunning,
  onPress,
  ...rowProps
}: ListRowProps & { isRunning: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      right={
        isRunning && (
          <ActivityIndicator aria-label={CONTROLS_TEXT.loading} color={colors.primaryText} />
        )
      }
      onPress={() => !isRunning && onPress?.()}
    />
  );
}
