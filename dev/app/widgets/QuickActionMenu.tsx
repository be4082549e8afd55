import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACING } from '@Constants/Theme';
import type { QuickAction } from '@Types/services';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DevProps } from '../devEnvironment';
import { useObservable } from '../state/observable';

const ICONS: Record<QuickAction['path'], IconName> = {
  share: 'send-outline',
  task: 'plus-circle-outline',
  plan: 'creation',
};

export function QuickActionMenu({ environment }: DevProps): ReactElement | null {
  const styles = useStyles();
  const { quickActions } = environment.services;
  const actions = useObservable(quickActions.actions);
  if (actions.length === 0) return null;

  return (
    <View role="menu" aria-label="Quick actions" style={styles.menu}>
      {actions.map(({ path, title }, index) => (
        <Touchable
          key={path}
          role="menuitem"
          aria-label={title}
          onPress={() => quickActions.openPath(path)}
          style={[styles.item, index > 0 && styles.dividedItem]}
        >
          <AppText variant="caption" style={styles.title}>
            {title}
          </AppText>
          <Icon name={ICONS[path]} size={18} color="primaryText" />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  menu: { flex: 1, borderRadius: RADIUS.sheet, backgroundColor: colors.background },
  item: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.md },
  dividedItem: { borderTopWidth: 1, borderTopColor: colors.border },
  title: { flex: 1 },
}));
