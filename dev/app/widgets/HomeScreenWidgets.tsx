import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACING } from '@Constants/Theme';
import type { WidgetEntry, WidgetItem } from '@daylark/core';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EntrySummary, NextLine, useWidgetColor } from './parts';

type WidgetProps = { entry: WidgetEntry; onOpen: (url: string) => void };

function NextCard({ entry, item, onOpen }: WidgetProps & { item: WidgetItem }): ReactElement {
  const styles = useStyles();
  const color = useWidgetColor(item.color);
  return (
    <Card color={color} onPress={() => onOpen(item.url)} style={styles.nextCard}>
      <AppText variant="caption" color="textMuted" style={styles.fill}>
        {entry.nextLabel}
      </AppText>
      <AppText variant="bodyStrong" numberOfLines={3}>
        {item.title}
      </AppText>
      <AppText variant="caption" color={color} numberOfLines={1}>
        {item.timeText}
      </AppText>
    </Card>
  );
}

export function MediumWidget({ entry, onOpen }: WidgetProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Medium widget" style={[styles.widget, styles.columns]}>
      <Touchable onPress={() => onOpen(entry.url)} style={styles.fill}>
        <EntrySummary entry={entry} />
      </Touchable>
      {entry.nextLabel !== '' && (
        <View style={styles.fill}>
          {entry.nextItem ? (
            <NextCard entry={entry} item={entry.nextItem} onOpen={onOpen} />
          ) : (
            <Card style={styles.emptyCard}>
              <Icon name="check-circle" color="success" />
              <AppText variant="caption" color="textMuted" style={styles.centeredText}>
                {entry.nextLabel}
              </AppText>
            </Card>
          )}
        </View>
      )}
    </View>
  );
}

export function SmallWidget({ entry, onOpen }: WidgetProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label="Small widget" onPress={() => onOpen(entry.url)} style={styles.widget}>
      <EntrySummary entry={entry} isCompact />
      <NextLine entry={entry} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  widget: {
    height: 158,
    gap: 5,
    padding: 14,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  columns: { flexDirection: 'row', gap: SPACING.md },
  fill: { flex: 1 },
  nextCard: { flex: 1, gap: SPACING.xxs },
  emptyCard: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 6 },
  centeredText: { textAlign: 'center' },
}));
