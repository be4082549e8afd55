import { APP_URL } from '@Constants/links';
import { SPACING } from '@Constants/Theme';
import { getEntryAt, HOUR_MS } from '@daylark/core';
import { SIGNED_OUT_SNAPSHOT } from '@Features/Widgets/buildWidgetSnapshot';
import { useNow } from '@Hooks/useNow';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DevProps } from '../devEnvironment';
import { useObservable } from '../state/observable';
import { MediumWidget, SmallWidget } from './HomeScreenWidgets';
import { LiveActivityBanner } from './LiveActivityBanner';
import { LockScreenWidgets } from './LockScreenWidgets';
import { QuickActionMenu } from './QuickActionMenu';

export const WALLPAPER_COLOR = '#3A52CF';

/** iOS ends a live activity after this long. */
const MAX_ACTIVITY_MS = 8 * HOUR_MS;

/** Approximates the phone's native surfaces from what the app last wrote, and from nothing else. */
export function PhoneSurfaces({ environment }: DevProps): ReactElement {
  const { widgets, quickActions } = environment.services;
  const now = useNow();
  const entry = getEntryAt((useObservable(widgets.snapshot) ?? SIGNED_OUT_SNAPSHOT).entries, now);
  const activity = useObservable(widgets.liveActivity);
  const openUrl = (url: string): void => quickActions.openPath(url.replace(APP_URL, ''));

  return (
    <View style={styles.surfaces}>
      <LockScreenWidgets entry={entry} />
      {activity && now - activity.startedAt < MAX_ACTIVITY_MS && (
        <LiveActivityBanner content={activity.content} onOpen={openUrl} />
      )}
      <MediumWidget entry={entry} onOpen={openUrl} />
      <View style={styles.row}>
        <View style={styles.column}>
          <SmallWidget entry={entry} onOpen={openUrl} />
        </View>
        <View style={styles.column}>
          <QuickActionMenu environment={environment} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surfaces: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
});
