import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { Screen } from '@Components/Screen';
import { IMPORT_TEXT } from '@Constants/Text/imports';
import { type ImportItemFields, type ImportJob, toConfirmedItem } from '@daylark/core';
import { useConfirm } from '@Hooks/useConfirm';
import { useIsOnline } from '@Hooks/useIsOnline';
import { type ReactElement, useState } from 'react';

import type { ImportJobActions } from '../hooks/useImportJob';
import { useReview } from '../hooks/useReview';
import { ConfirmationSheet } from './ConfirmationSheet';
import { DiscardButton } from './DiscardButton';
import { ItemSheet } from './ItemSheet';
import { ReviewList } from './ReviewList';

const TEXT = IMPORT_TEXT.review;

type ReviewStepProps = { job: ImportJob; actions: ImportJobActions };

export function ReviewStep({ job, actions }: ReviewStepProps): ReactElement {
  const review = useReview(job);
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  /** A number is the index of the item being edited. */
  const [openSheet, setOpenSheet] = useState<number | 'newItem' | 'confirmation' | null>(null);
  const editedItem = review.items.find(({ index }) => index === openSheet);
  const selectedItems = review.items.filter(({ isSelected }) => isSelected);
  const movedCount = selectedItems.filter(({ group }) => group === 'moved').length;
  const isEmpty = review.items.length === 0;
  const closeSheet = (): void => setOpenSheet(null);
  const openNewItem = (): void => setOpenSheet('newItem');

  async function requestDiscard(): Promise<void> {
    if (isEmpty || (await confirm(TEXT.discardConfirmation))) actions.discardJob();
  }

  /** Moved tasks keep their board and estimate, so moves alone need no further question. */
  function confirmSelection(): void {
    if (movedCount < selectedItems.length) setOpenSheet('confirmation');
    else actions.confirmJob({ estimates: {}, items: selectedItems.map(toConfirmedItem) });
  }

  function saveItem(fields: ImportItemFields, changedFields: Partial<ImportItemFields>): void {
    // An unchanged `eventMin` is saved too, since its default depends on the other fields.
    const override = { ...changedFields, eventMin: fields.eventMin };
    if (editedItem) review.overrideItems([editedItem.index], override);
    else review.addItem(fields);
    closeSheet();
  }

  return (
    <Screen
      title={TEXT.title}
      scroll={isEmpty}
      right={<DiscardButton disabled={actions.isBusy} onPress={() => void requestDiscard()} />}
      footer={
        isEmpty ? (
          <>
            <Button variant="secondary" icon="plus" label={TEXT.addItem} onPress={openNewItem} />
            <Button
              label={IMPORT_TEXT.chooseAnother}
              loading={actions.isBusy}
              onPress={actions.discardJob}
            />
          </>
        ) : selectedItems.length === 0 ? (
          <Button
            variant="secondary"
            label={TEXT.addNothing}
            loading={actions.isBusy}
            onPress={() => void requestDiscard()}
          />
        ) : (
          <Button
            label={TEXT.formatAddTasks(selectedItems.length - movedCount, movedCount)}
            disabled={!isOnline}
            loading={actions.isBusy && openSheet === null}
            onPress={confirmSelection}
          />
        )
      }
    >
      {isEmpty ? (
        <EmptyState
          title={TEXT.emptyTitle}
          text={job.isTruncated ? TEXT.truncated : TEXT.emptyTexts[job.kind]}
        />
      ) : (
        <ReviewList job={job} review={review} onEditItem={setOpenSheet} onAddItem={openNewItem} />
      )}
      <ItemSheet
        visible={openSheet === 'newItem' || editedItem !== undefined}
        item={editedItem}
        onSave={saveItem}
        onClose={closeSheet}
      />
      <ConfirmationSheet
        visible={openSheet === 'confirmation'}
        items={selectedItems}
        sourceItems={job.items}
        isSaving={actions.isBusy}
        onConfirm={actions.confirmJob}
        onClose={closeSheet}
      />
    </Screen>
  );
}
