import { Button } from '@Components/Button';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { CheckStatus } from '@Features/Sharing/CheckStatus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Acceptance } from '../hooks/useAcceptance';
import { styles } from '../styles';

const TEXT = OFFERS_TEXT.accept;

export function AcceptFooter({ acceptance }: { acceptance: Acceptance }): ReactElement {
  const { slot, option, check, isSubmitting, closeForm, submitForm } = acceptance;
  const status = (slot ?? option)?.status;

  return (
    <>
      <CheckStatus check={check} isFree={slot?.status === 'free'} />
      {status === 'free' ? (
        <Button
          icon={slot ? 'calendar-check' : undefined}
          label={slot ? TEXT.confirm : TEXT.startMissing}
          disabled={!slot}
          loading={isSubmitting}
          onPressIn={check.prepareCheck}
          onPress={() => void submitForm()}
        />
      ) : (
        <View style={styles.section}>
          <Button label={TEXT.back} onPress={closeForm} />
          {slot?.status === 'taken' && (
            <Button
              variant="text"
              size="small"
              label={TEXT.bookAnyway}
              loading={isSubmitting}
              onPressIn={check.prepareCheck}
              onPress={() => void submitForm()}
            />
          )}
        </View>
      )}
    </>
  );
}
