import { Button } from '@Components/Button';
import { SectionHeader } from '@Components/SectionHeader';
import { Sheet } from '@Components/Sheet';
import { ANSWER_TEXT as TEXT } from '@Constants/Text/answer';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { getNextWorkStart, toInstant } from '@daylark/core';
import { InstantFields } from '@Features/Planning/InstantFields';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { createId } from '@Utils/createId';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Answer } from '../hooks/useAnswer';
import { styles } from '../styles';
import { TimeRow } from './TimeRow';

type TimeListProps = { answer: Answer; name: string | null };

/** The proposed times, with a sheet that corrects one or adds another. */
export function TimeList({ answer, name }: TimeListProps): ReactElement {
  const user = useUser();
  const today = useToday();
  const [draft, setDraft] = useState<{ key: string; start: number } | null>(null);
  const isNew = !answer.rows.some(({ key }) => key === draft?.key);

  function saveDraft(start: number | null): void {
    if (draft) answer.correctTime(draft.key, start);
    setDraft(null);
  }

  const addButton = (
    <Button
      variant="text"
      size="small"
      icon="plus"
      label={TEXT.addTime}
      style={styles.headerAction}
      onPress={() =>
        setDraft({ key: createId(), start: getNextWorkStart(answer.search.now, user) })
      }
    />
  );

  return (
    <View style={styles.section}>
      {answer.rows.length > 0 ? <SectionHeader title={TEXT.times} right={addButton} /> : addButton}
      <View role="radiogroup" aria-label={TEXT.times} style={styles.section}>
        {answer.rows.map((row) => (
          <TimeRow
            key={row.key}
            answer={answer}
            row={row}
            name={name}
            onEdit={(start) => setDraft({ key: row.key, start })}
          />
        ))}
      </View>
      <Sheet
        visible={draft !== null}
        onClose={() => setDraft(null)}
        title={isNew ? TEXT.addTime : TEXT.changeTime}
        footer={
          <View style={styles.actions}>
            {!isNew && (
              <Button variant="secondary" label={TEXT.removeTime} onPress={() => saveDraft(null)} />
            )}
            <Button
              label={TEXT.confirmTime}
              onPress={() => saveDraft(draft?.start ?? null)}
              style={styles.mainAction}
            />
          </View>
        }
      >
        {draft && (
          <InstantFields
            dateLabel={OFFERS_TEXT.suggestion.day}
            timeLabel={OFFERS_TEXT.suggestion.start}
            value={toInstant(draft.start)}
            minDate={today}
            onChange={(start) => setDraft({ ...draft, start: Date.parse(start) })}
          />
        )}
      </Sheet>
    </View>
  );
}
