import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { IconTile } from '@Components/IconTile';
import { PRO_TEXT } from '@Constants/Text/pro';
import { COMPACT_FONT_SCALE, RADIUS } from '@Constants/Theme';
import { type LimitName, TIER_LIMITS } from '@daylark/core';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const ROWS = [
  { limitName: 'calendarAccounts', icon: 'calendar-multiple', color: 'accentBlue' },
  { limitName: 'areas', icon: 'view-grid-outline', color: 'accentViolet' },
  { limitName: 'assistantRequestsPerDay', icon: 'microphone-outline', color: 'warning' },
  { limitName: 'imports', icon: 'file-import-outline', color: 'success' },
  { limitName: 'bookingLinks', icon: 'link-variant', color: 'accentPink' },
] as const;

export function TierComparison({
  reachedLimitName,
}: {
  reachedLimitName?: LimitName;
}): ReactElement {
  const styles = useStyles();
  const cellProps = {
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
    style: [styles.cell, styles.cellText],
  };
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        <AppText variant="caption" color="textMuted" style={styles.label}>
          {PRO_TEXT.comparisonTitle}
        </AppText>
        <AppText variant="caption" color="textMuted" {...cellProps}>
          {PRO_TEXT.free}
        </AppText>
        <AppText variant="caption" color="primaryText" {...cellProps}>
          {PRO_TEXT.pro}
        </AppText>
      </View>
      {ROWS.map(({ limitName, icon, color }) => {
        const label = PRO_TEXT.limitLabels[limitName];
        const freeLimit = TIER_LIMITS.free[limitName];
        return (
          <View
            key={limitName}
            accessible
            role="group"
            aria-label={PRO_TEXT.comparison(label, freeLimit)}
            style={[styles.row, limitName === reachedLimitName && styles.reachedRow]}
          >
            <IconTile icon={icon} color={color} size={32} />
            <AppText variant="label" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="label" color="textMuted" {...cellProps}>
              {freeLimit || '–'}
            </AppText>
            <View style={styles.cell}>
              <Icon
                name={freeLimit > 0 ? 'all-inclusive' : 'check-bold'}
                size={20}
                color="primaryText"
              />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 6, borderRadius: RADIUS.md },
  reachedRow: { backgroundColor: colors.background },
  label: { flex: 1 },
  cell: { width: 38, alignItems: 'center' },
  cellText: { textAlign: 'center' },
}));
