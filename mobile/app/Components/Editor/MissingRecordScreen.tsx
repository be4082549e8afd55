import { EmptyState } from '@Components/EmptyState';
import { Screen } from '@Components/Screen';
import { EDITOR_TEXT } from '@Constants/Text/editors';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

export function MissingRecordScreen({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        title={EDITOR_TEXT.missingTitle}
        text={EDITOR_TEXT.missingText}
        actionLabel={EDITOR_TEXT.goBack}
        onAction={() => navigation.goBack()}
      />
    </Screen>
  );
}
