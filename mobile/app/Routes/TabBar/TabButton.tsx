import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { TABS_TEXT } from '@Constants/Text/tabs';
import { FONTS, SPACING, TAB_BAR } from '@Constants/Theme';
import { useFittingFontScale } from '@Hooks/useFittingFontScale';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { TabParamList } from '@Types/navigation';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

type TabButtonProps = Pick<BottomTabBarProps, 'navigation'> & {
  tab: BottomTabBarProps['state']['routes'][number];
  selected: boolean;
};

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home-variant', inactive: 'home-variant-outline' },
  Calendar: { active: 'calendar-blank', inactive: 'calendar-blank-outline' },
  Share: { active: 'send', inactive: 'send-outline' },
  Life: { active: 'view-grid', inactive: 'view-grid-outline' },
};

export function TabButton({ tab, navigation, selected }: TabButtonProps): ReactElement {
  const name = tab.name as keyof TabParamList;
  const color = selected ? 'onTabBar' : 'onTabBarMuted';
  const label = TABS_TEXT.labels[name];
  const maxFontScale = useFittingFontScale();

  function handlePress(): void {
    const event = navigation.emit({ type: 'tabPress', target: tab.key, canPreventDefault: true });
    if (!selected && !event.defaultPrevented) navigation.navigate(tab.name, tab.params);
  }

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      onPress={handlePress}
      style={styles.tab}
    >
      <Icon name={TAB_ICONS[name][selected ? 'active' : 'inactive']} size={25} color={color} />
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScale}
        style={[styles.label, selected && styles.selectedLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    height: TAB_BAR.height,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
  },
  label: { fontSize: 12.5, lineHeight: 16 },
  selectedLabel: { fontFamily: FONTS.semiBold },
});
