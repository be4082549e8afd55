import { RADIUS, SPACING, type ThemeColor } from '@Constants/Theme';
import { useTheme } from '@Hooks/useTheme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

export type OptionContent = {
  label: string;
  subtitle?: string;
  icon?: IconName;
  /** Colours `icon`, or a dot when there is no icon. */
  color?: ThemeColor;
  /** Muted text at the end of the row. */
  detail?: string;
};

type OptionRowProps = {
  option: OptionContent;
  /** When undefined, the row is an action (a button) and not a choice (a radio). */
  selected?: boolean;
  /** Multi-select uses `checkbox`. */
  role?: 'radio' | 'checkbox';
  onPress: () => void;
};

export function getOptionIcon({ icon, color }: OptionContent): IconName | undefined {
  return icon ?? (color ? 'circle' : undefined);
}

export function OptionRow({
  option,
  selected,
  role = 'radio',
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  const { getAccent } = useTheme();
  const { label, subtitle, color, detail } = option;
  const isAction = selected === undefined;

  return (
    <Touchable
      role={isAction ? 'button' : role}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.row, selected && styles.selectedRow]}
    >
      <ListRow
        icon={getOptionIcon(option)}
        iconColor={color && getAccent(color)}
        title={label}
        subtitle={subtitle}
        value={detail}
        destructive={isAction && color === 'error'}
        right={
          isAction ? (
            <Icon name="chevron-right" color="textMuted" />
          ) : (
            selected && <Icon name="check" color="primaryText" />
          )
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xxs, borderRadius: RADIUS.card },
  selectedRow: { backgroundColor: colors.surface },
}));
