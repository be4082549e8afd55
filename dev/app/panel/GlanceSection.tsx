import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { getEntryAt } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';

import type { DevProps } from '../devEnvironment';
import { STATE_ICONS } from '../glance/LockScreenWidgets';
import { PhoneSurfaces, WALLPAPER_COLOR } from '../glance/PhoneSurfaces';
import { WatchCard } from '../glance/WatchCard';
import { useObservable } from '../state/observable';
import { UpcomingList } from './UpcomingList';

export function GlanceSection({ environment }: DevProps): ReactElement {
  const { glance } = environment.services;
  const { isDark } = useTheme();
  const now = useNow();
  const snapshot = useObservable(glance.snapshot);
  const remainingEntries = snapshot
    ? snapshot.entries.slice(snapshot.entries.indexOf(getEntryAt(snapshot.entries, now)))
    : [];

  return (
    <>
      <Card style={{ backgroundColor: WALLPAPER_COLOR }}>
        <PhoneSurfaces environment={environment} />
      </Card>
      <WatchCard watch={glance.watch} />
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
