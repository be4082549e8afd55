import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { SYNC_TEXT } from '@Constants/Text/sync';
import { SPACING } from '@Constants/Theme';
import { formatDate, formatTime, type OmittedBlock, toLocalDate } from '@daylark/core';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type OmittedBlocksCardProps = {
  blocks: readonly OmittedBlock[];
  /** Receives the blocks that the user has not seen yet. */
  onChange: (blocks: readonly OmittedBlock[]) => void;
};

const MAX_LISTED_BLOCK_COUNT = 3;

/** Names the blocks that an edit made offline could not keep. */
export function OmittedBlocksCard({ blocks, onChange }: OmittedBlocksCardProps): ReactElement {
  const user = useUser();
  const remainingCount = blocks.length - MAX_LISTED_BLOCK_COUNT;

  function formatBlock({ title, start, cause }: OmittedBlock): string {
    const time = Date.parse(start);
    const dateTime = `${formatDate(toLocalDate(time, user.timeZone), user)}, ${formatTime(time, user)}`;
    return `${SYNC_TEXT.omittedBlock(title, dateTime)} ${SYNC_TEXT.omissionCauses[cause]}`;
  }

  return (
    <Card color="warning">
      <View role="alert" style={styles.summary}>
        <Icon name="calendar-alert" color="warning" />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{SYNC_TEXT.omittedTitle(blocks.length)}</AppText>
          {blocks.slice(0, MAX_LISTED_BLOCK_COUNT).map((block) => (
            <AppText key={block.id} variant="label" color="textMuted">
              {formatBlock(block)}
            </AppText>
          ))}
        </View>
      </View>
      <Button
        size="small"
        variant="secondary"
        label={remainingCount > 0 ? SYNC_TEXT.showMore(remainingCount) : SYNC_TEXT.acknowledge}
        onPress={() => onChange(blocks.slice(MAX_LISTED_BLOCK_COUNT))}
        style={styles.action}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1, gap: SPACING.xs },
  action: { alignSelf: 'flex-end', marginTop: SPACING.xs },
});
