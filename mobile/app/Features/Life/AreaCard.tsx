import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { IconTile } from '@Components/IconTile';
import { AREA_ICON_NAMES } from '@Constants/areaIcons';
import { AREA_TEXT as TEXT } from '@Constants/Text/areas';
import { RADIUS, SPACING } from '@Constants/Theme';
import { type Area, sumWeeklyProgress, type WeeklyProgress } from '@daylark/core';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';
import { useTheme } from '@Hooks/useTheme';
import { addAlpha } from '@Utils/color';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCompactDuration } from './formatLife';
import { GoalProgressBar } from './GoalProgressBar';
import type { AreaContents } from './hooks/useAreaContents';

type AreaCardProps = {
  area: Area;
  contents: AreaContents;
  /** `tile` fills a grid cell; `banner` puts the icon beside the name. */
  layout: 'tile' | 'banner';
  onPress?: () => void;
};

/** On a narrow screen, a tile's heading would break such a word. */
const LONG_WORD = /\S{11}/;

function formatWeeklyProgress({ doneMin, scheduledMin, targetMin }: WeeklyProgress): string {
  if (targetMin === 0) return TEXT.noTarget;
  const target = formatCompactDuration(targetMin);
  if (doneMin === 0 && scheduledMin === targetMin) return TEXT.fullyPlanned(target);
  return doneMin === 0 && scheduledMin > 0
    ? TEXT.plannedProgress(formatCompactDuration(scheduledMin), target)
    : TEXT.progress(formatCompactDuration(doneMin), target);
}

export function AreaCard({ area, contents, layout, onPress }: AreaCardProps): ReactElement {
  const accent = useTheme().getAccent(area.color);
  const circleFill = { backgroundColor: addAlpha(accent, 0.11) };
  const progress = sumWeeklyProgress(contents.goals);
  const isTile = layout === 'tile';
  const hasSmallName = useIsNarrowScreen() && isTile && LONG_WORD.test(area.name);

  return (
    <Card
      color={area.color}
      onPress={onPress}
      style={[styles.card, isTile && styles.tile, { borderColor: addAlpha(accent, 0.3) }]}
    >
      <View style={[styles.circle, styles.largeCircle, circleFill]} />
      <View style={[styles.circle, styles.smallCircle, circleFill]} />
      <View style={isTile ? styles.tileHeader : styles.bannerHeader}>
        <IconTile round icon={AREA_ICON_NAMES[area.icon]} color={area.color} />
        <View style={styles.text}>
          <AppText
            variant={hasSmallName ? 'bodyStrong' : 'heading'}
            numberOfLines={area.name.includes(' ') ? 2 : 1}
          >
            {area.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {TEXT.counts(contents.counts.boardCount, contents.counts.openTaskCount)}
          </AppText>
          <SyncMarker recordId={area.id} />
        </View>
      </View>
      <View style={styles.progress}>
        <GoalProgressBar progress={progress} color={area.color} />
        <AppText variant="caption" color={progress.targetMin > 0 ? accent : 'textMuted'}>
          {formatWeeklyProgress(progress)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 14, borderWidth: 1, overflow: 'hidden' },
  tile: { flexGrow: 1 },
  circle: { position: 'absolute', borderRadius: RADIUS.pill },
  largeCircle: { width: 110, height: 110, top: -34, right: -30 },
  smallCircle: { width: 84, height: 84, top: 34, right: -44 },
  tileHeader: { gap: 10 },
  bannerHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flexShrink: 1 },
  progress: { gap: 6 },
});
