import { FieldFrame } from '@Components/Fields/FieldFrame';
import { Icon, type IconName } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { AREA_ICON_NAMES } from '@Constants/areaIcons';
import { AREA_TEXT as TEXT } from '@Constants/Text/areas';
import { RADIUS, SIZES, SPACING } from '@Constants/Theme';
import { type Area, AREA_COLORS, AREA_ICONS } from '@daylark/core';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

type StyleFields = Pick<Area, 'color' | 'icon'>;

type AreaStyleFieldsProps = {
  value: StyleFields;
  onChange: (fields: Partial<StyleFields>) => void;
};

type SwatchProps = {
  label: string;
  icon?: IconName;
  selected: boolean;
  style: StyleProp<ViewStyle>;
  onPress: () => void;
};

function Swatch({ label, icon, selected, style, onPress }: SwatchProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.swatch, style]}
    >
      {icon && <Icon name={icon} size={24} color={selected ? 'onAccent' : 'text'} />}
    </Touchable>
  );
}

export function AreaStyleFields({ value, onChange }: AreaStyleFieldsProps): ReactElement {
  const { colors, getAccent } = useTheme();
  return (
    <>
      <FieldFrame label={TEXT.color}>
        <View role="radiogroup" aria-label={TEXT.color} style={styles.colors}>
          {AREA_COLORS.map((color) => (
            <Swatch
              key={color}
              label={TEXT.colorNames[color]}
              icon={color === value.color ? 'check' : undefined}
              selected={color === value.color}
              style={[styles.color, { backgroundColor: getAccent(color) }]}
              onPress={() => onChange({ color })}
            />
          ))}
        </View>
      </FieldFrame>
      <FieldFrame label={TEXT.icon}>
        <View role="radiogroup" aria-label={TEXT.icon} style={styles.icons}>
          {AREA_ICONS.map((icon) => (
            <Swatch
              key={icon}
              label={TEXT.iconNames[icon]}
              icon={AREA_ICON_NAMES[icon]}
              selected={icon === value.icon}
              style={[
                styles.icon,
                { backgroundColor: icon === value.icon ? getAccent(value.color) : colors.surface },
              ]}
              onPress={() => onChange({ icon })}
            />
          ))}
        </View>
      </FieldFrame>
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: 'center', justifyContent: 'center' },
  colors: { flexDirection: 'row', justifyContent: 'space-between' },
  color: { width: SIZES.touchTarget, height: SIZES.touchTarget, borderRadius: RADIUS.pill },
  icons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // Five to a row at every phone width.
  icon: { flexGrow: 1, flexBasis: '17%', height: SIZES.iconTile, borderRadius: RADIUS.md },
});
