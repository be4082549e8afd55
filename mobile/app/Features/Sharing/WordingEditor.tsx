import { Button } from '@Components/Button';
import { TextField } from '@Components/Fields/TextField';
import { Icon } from '@Components/Icon';
import { ListRow } from '@Components/ListRow';
import { Touchable } from '@Components/Touchable';
import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import { SPACING } from '@Constants/Theme';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MessageDraft } from './hooks/useMessageDraft';

const TEXT = SLOT_MESSAGE_TEXT.options;
const MAX_WORDING_LENGTH = 300;

/** Expands in place, so that the preview above it follows each keystroke. */
export function WordingEditor({ draft }: { draft: MessageDraft }): ReactElement {
  const { settings, hasCustomWording, updateSettings } = draft;
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          icon="pencil-outline"
          title={TEXT.wording}
          right={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.fields}>
          <TextField
            label={TEXT.greeting}
            placeholder={TEXT.noGreeting}
            value={settings.greeting}
            maxLength={MAX_WORDING_LENGTH}
            enterKeyHint="done"
            onChange={(greeting) => updateSettings({ greeting })}
          />
          <TextField
            label={TEXT.signOff}
            placeholder={TEXT.noSignOff}
            hint={TEXT.wordingHint}
            value={settings.signOff}
            maxLength={MAX_WORDING_LENGTH}
            enterKeyHint="done"
            onChange={(signOff) => updateSettings({ signOff })}
          />
          {hasCustomWording && (
            <Button
              variant="secondary"
              size="small"
              icon="restore"
              label={TEXT.resetWording}
              onPress={() => updateSettings({ greeting: undefined, signOff: undefined })}
              style={styles.reset}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  reset: { alignSelf: 'flex-start' },
});
