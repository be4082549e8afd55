import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Card } from '@Components/Card';
import { Lark } from '@Components/Lark';
import { SwitchRow } from '@Components/SwitchRow';
import { IMPORT_TEXT } from '@Constants/Text/imports';
import { SPACING } from '@Constants/Theme';
import { type DateFormatOptions, formatDate, type ImportJob } from '@daylark/core';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Review } from '../hooks/useReview';
import { OfflineBanner } from './OfflineBanner';

const TEXT = IMPORT_TEXT.review;

function formatSwapExample(
  { items, otherItems }: ImportJob,
  isSwapped: boolean,
  options: DateFormatOptions,
): string | undefined {
  const item = [...items, ...otherItems].find(
    ({ date, swappedDate }) => swappedDate && swappedDate !== date,
  );
  if (!item?.date || !item.swappedDate) return undefined;
  const [date, swappedDate] = [
    formatDate(item.date, options),
    formatDate(item.swappedDate, options),
  ];
  return isSwapped
    ? TEXT.formatSwapExample(swappedDate, date)
    : TEXT.formatSwapExample(date, swappedDate);
}

export function ReviewHeader({ job, review }: { job: ImportJob; review: Review }): ReactElement {
  const user = useUser();
  return (
    <View style={styles.header}>
      <OfflineBanner text={TEXT.offline} />
      <Card style={styles.summary}>
        <Lark size={60} />
        <View style={styles.summaryText}>
          <AppText role="heading" variant="heading">
            {TEXT.formatFound(job.items.length)}
          </AppText>
          <AppText variant="label" color="primaryText" numberOfLines={2}>
            {`${job.fileName} · ${IMPORT_TEXT.formatPageCount(job.pageCount)}`}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {TEXT.hint}
          </AppText>
        </View>
      </Card>
      {job.isTruncated && <Banner tone="warning" text={TEXT.truncated} />}
      {job.isDateOrderAmbiguous && (
        <Card color="warning" style={styles.dateOrder}>
          <AppText variant="label" color="warning">
            {TEXT.ambiguousDates}
          </AppText>
          <SwitchRow
            title={TEXT.swapDates}
            subtitle={formatSwapExample(job, review.isDateOrderSwapped, user)}
            value={review.isDateOrderSwapped}
            onChange={review.setDateOrderSwapped}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summaryText: { flex: 1, gap: SPACING.xxs },
  dateOrder: { paddingBottom: SPACING.xs },
});
