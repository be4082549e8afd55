import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { getEntryAt } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';

import type { DevProps } from '../devEnvironment';
import { useObservable } from '../state/observable';
import { STATE_ICONS } from '../widgets/LockScreenWidgets';
import { PhoneSurfaces, WALLPAPER_COLOR } from '../widgets/PhoneSurfaces';
import { WatchCard } from '../widgets/WatchCard';
import { UpcomingList } from './UpcomingList';

export function WidgetSection({ environment }: DevProps): ReactElement {
  const { widgets } = environment.services;
  const { isDark } = useTheme();
  const now = useNow();
  const snapshot = useObservable(widgets.snapshot);
  const remainingEntries = snapshot
    ? snapshot.entries.slice(snapshot.entries.indexOf(getEntryAt(snapshot.entries, now)))
    : [];

  return (
    <>
      <Card style={{ backgroundColor: WALLPAPER_COLOR }}>
        <PhoneSurfaces environment={environment} />
      </Card>
      <WatchCard watch={widgets.watch} />
      <AppText variant="label" color="textMuted">
        The timeline that the app wrote
      </AppText>
      <UpcomingList
        label="Widget timeline"
        rows={remainingEntries.map(({ start, state, title, detail, color }) => ({
          time: start,
          icon: STATE_ICONS[state],
          iconColor: isDark ? color.dark : color.light,
          title,
          subtitle: detail,
        }))}
      />
    </>
  );
}
