import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { ListRow } from '@Components/ListRow';
import { SwitchRow } from '@Components/SwitchRow';
import { DARK_COLORS, SPACING } from '@Constants/Theme';
import { getEntryAt } from '@daylark/core';
import { SIGNED_OUT_SNAPSHOT } from '@Features/Widgets/buildWidgetSnapshot';
import { useNow } from '@Hooks/useNow';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FakeWatch } from '../fakes/fakeWatch';
import { useObservable } from '../state/observable';
import { DarkTheme, EntrySummary, NextLine } from './parts';

export function WatchCard({ watch }: { watch: FakeWatch }): ReactElement {
  const { entries } = useObservable(watch.snapshot) ?? SIGNED_OUT_SNAPSHOT;
  const entry = getEntryAt(entries, useNow());
  const isReachable = useObservable(watch.isReachable);
  const lastAction = useObservable(watch.lastAction);
  const blockId = entry.currentItem?.blockId;
  const isQueued = useObservable(watch.outbox).some((action) => action.blockId === blockId);

  return (
    <Card>
      <View role="group" aria-label="Watch" style={styles.watch}>
        <View style={styles.screen}>
          <DarkTheme>
            <EntrySummary entry={entry} />
            {isQueued && (
              <AppText variant="caption" color="success">
                Saved. It will sync with your iPhone.
              </AppText>
            )}
            {blockId && !isQueued ? (
              <Button
                size="small"
                icon="check"
                label="Mark done"
                onPress={() => watch.markDone(blockId)}
              />
            ) : null}
            <NextLine entry={entry} />
          </DarkTheme>
        </View>
        <View style={styles.crown} />
      </View>
      <SwitchRow
        icon="bluetooth"
        title="Watch in reach"
        subtitle="Out of reach, Mark done waits."
        value={isReachable}
        onChange={watch.isReachable.setValue}
      />
      {lastAction && (
        <ListRow
          icon="repeat"
          title="Deliver the last tap again"
          onPress={() => watch.sendAction(lastAction)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  watch: { flexDirection: 'row', alignSelf: 'center', marginVertical: SPACING.sm },
  screen: {
    width: 204,
    minHeight: 240,
    gap: SPACING.sm,
    paddingHorizontal: 18,
    paddingVertical: 20,
    borderRadius: 48,
    borderWidth: 5,
    borderColor: DARK_COLORS.outline,
    backgroundColor: DARK_COLORS.backdrop,
  },
  crown: {
    width: 8,
    height: 38,
    marginTop: 58,
    borderTopRightRadius: 4,
    borderBottomRightRadius: 4,
    backgroundColor: DARK_COLORS.outline,
  },
});
