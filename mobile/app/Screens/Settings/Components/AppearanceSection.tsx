import { ListRow } from '@Components/ListRow';
import { SegmentedControl } from '@Components/SegmentedControl';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { THEME_MODES } from '@Constants/Theme';
import { DATE_ORDERS, getDateOrder } from '@daylark/core';
import { ClockFormatControl } from '@Features/Settings/ClockFormatControl';
import { useTheme } from '@Hooks/useTheme';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useUpdateUser } from '../hooks/useUpdateUser';
import { styles } from '../styles';
import { SettingsSection } from './SettingsSection';

const THEME_OPTIONS = THEME_MODES.map((value) => ({ value, label: SETTINGS_TEXT.themes[value] }));
const DATE_ORDER_OPTIONS = DATE_ORDERS.map((value) => ({
  value,
  label: SETTINGS_TEXT.dateOrders[value],
}));

export function AppearanceSection(): ReactElement {
  const { mode, setMode } = useTheme();
  const user = useUser();
  const updateUser = useUpdateUser();

  return (
    <SettingsSection title={SETTINGS_TEXT.appearanceSection}>
      <View style={styles.controlGroup}>
        <ListRow icon="theme-light-dark" iconColor="accentViolet" title={SETTINGS_TEXT.theme} />
        <SegmentedControl
          label={SETTINGS_TEXT.theme}
          options={THEME_OPTIONS}
          value={mode}
          onChange={setMode}
        />
      </View>
      <View style={styles.controlGroup}>
        <ListRow icon="clock-outline" iconColor="accentViolet" title={SETTINGS_TEXT.clockFormat} />
        <ClockFormatControl settings={user} onChange={updateUser} />
      </View>
      <View style={styles.controlGroup}>
        <ListRow
          icon="calendar-blank"
          iconColor="accentViolet"
          title={SETTINGS_TEXT.dateOrder}
          subtitle={SETTINGS_TEXT.dateOrderHints[getDateOrder(user)]}
        />
        <SegmentedControl
          label={SETTINGS_TEXT.dateOrder}
          options={DATE_ORDER_OPTIONS}
          value={getDateOrder(user)}
          onChange={(dateOrder) => updateUser({ dateOrder })}
        />
      </View>
    </SettingsSection>
  );
}
