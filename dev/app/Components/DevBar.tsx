import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DevProps } from '../devEnvironment';
import { openSampleAccount } from '../panel/testAccounts';
import { useDevAction } from '../panel/useDevAction';
import { useObservable } from '../state/observable';

type DevBarProps = DevProps & { isPanelOpen: boolean; onTogglePanel: () => void };

/** Takes its own row above the app, so it covers no control. Signed out, it offers the sample. */
export function DevBar({ environment, isPanelOpen, onTogglePanel }: DevBarProps): ReactElement {
  const styles = useStyles();
  const isSampleOffered = useObservable(environment.isSignedOut) && !isPanelOpen;
  const { runAction, isRunning, errorText } = useDevAction();

  return (
    <View>
      <View style={[styles.row, isSampleOffered && styles.offerRow]}>
        {isSampleOffered && (
          <Button
            label="Try the sample account"
            icon="play"
            size="small"
            loading={isRunning}
            onPress={() => runAction(() => openSampleAccount(environment))}
            style={styles.offerButton}
          />
        )}
        <Touchable
          aria-label="Dev tools"
          aria-expanded={isPanelOpen}
          onPress={onTogglePanel}
          style={[styles.toggle, !isSampleOffered && styles.tab]}
        >
          <AppText variant="caption" color="textMuted">
            Dev tools
          </AppText>
          <Icon name={isPanelOpen ? 'chevron-up' : 'chevron-down'} size={16} color="textMuted" />
        </Touchable>
      </View>
      {isSampleOffered && errorText !== null && <Banner tone="error" text={errorText} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'center' },
  offerRow: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.surface,
  },
  offerButton: { flexShrink: 1 },
  toggle: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  tab: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderBottomLeftRadius: RADIUS.md,
    borderBottomRightRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
}));
