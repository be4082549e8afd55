import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { SectionHeader } from '@Components/SectionHeader';
import { IMPORT_TEXT, REVIEW_GROUP_TEXT } from '@Constants/Text/imports';
import { SPACING } from '@Constants/Theme';
import { type ImportJob, REVIEW_GROUPS, type ReviewGroup, type ReviewItem } from '@daylark/core';
import { type ReactElement, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import type { Review } from '../hooks/useReview';
import { ReviewHeader } from './ReviewHeader';
import { ReviewRow } from './ReviewRow';

const TEXT = IMPORT_TEXT.review;

type ReviewSection = { key: ReviewGroup; data: readonly ReviewItem[] };

type ReviewListProps = {
  job: ImportJob;
  review: Review;
  onEditItem: (index: number) => void;
  onAddItem: () => void;
};

export function ReviewList({ job, review, onEditItem, onAddItem }: ReviewListProps): ReactElement {
  const { items, overrideItems } = review;
  const [showsOthers, setShowsOthers] = useState(job.items.length === 0);
  // A checked item stays in sight while its list is folded.
  const shownItems = items.filter(
    ({ group, isSelected }) => group !== 'other' || showsOthers || isSelected,
  );
  const sections = REVIEW_GROUPS.filter((key) => items.some(({ group }) => group === key)).map(
    (key) => ({ key, data: shownItems.filter(({ group }) => group === key) }),
  );

  function renderSectionHeader({ key, data }: ReviewSection): ReactElement {
    const { title, hint } = REVIEW_GROUP_TEXT[key];
    const isEveryItemSelected = data.every(({ isSelected }) => isSelected);
    const indexes = data.map(({ index }) => index);
    const { label, onPress } =
      key === 'other'
        ? {
            label: showsOthers ? TEXT.hideOthers : TEXT.formatShowOthers(job.otherItems.length),
            onPress: () => setShowsOthers(!showsOthers),
          }
        : {
            label: isEveryItemSelected ? TEXT.uncheckAll : TEXT.checkAll,
            onPress: () => overrideItems(indexes, { isSelected: !isEveryItemSelected }),
          };
    return (
      <View style={styles.sectionHeader}>
        <SectionHeader
          title={title}
          right={
            (key === 'other' || data.length > 1) && (
              <Button
                variant="text"
                size="small"
                label={label}
                aria-label={`${label}: ${title}`}
                onPress={onPress}
                style={styles.sectionButton}
              />
            )
          }
        />
        {hint ? (
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        ) : null}
      </View>
    );
  }

  return (
    <SectionList<ReviewItem, ReviewSection>
      sections={sections}
      keyExtractor={({ index }) => String(index)}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<ReviewHeader job={job} review={review} />}
      ListFooterComponent={
        <Button variant="text" icon="plus" label={TEXT.addItem} onPress={onAddItem} />
      }
      renderSectionHeader={({ section }) => renderSectionHeader(section)}
      renderItem={({ item }) => (
        <ReviewRow
          {...item}
          showsPage={job.pageCount > 1}
          onEdit={onEditItem}
          onOverride={overrideItems}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
  sectionHeader: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  sectionButton: { marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
});
