import { IconButton } from '@Components/IconButton';
import { Screen } from '@Components/Screen';
import { SEARCH_TEXT as TEXT } from '@Constants/Text/search';
import { SPACING } from '@Constants/Theme';
import { INPUT_LIMITS } from '@daylark/core';
import { InputBar } from '@Features/Life/InputBar';
import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { SearchResults } from './Components/SearchResults';

export function SearchScreen(): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  function clearQuery(): void {
    setQuery('');
    inputRef.current?.focus();
  }

  return (
    <Screen scroll={false} title={TEXT.title}>
      <View style={styles.header}>
        <InputBar
          ref={inputRef}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          icon="magnify"
          label={TEXT.label}
          placeholder={TEXT.label}
          returnKeyType="search"
          maxLength={INPUT_LIMITS.titleLength}
          value={query}
          onChangeText={setQuery}
          right={
            query !== '' && (
              <IconButton
                icon="close"
                variant="plain"
                color="textMuted"
                label={TEXT.clear}
                onPress={clearQuery}
              />
            )
          }
        />
      </View>
      <SearchResults query={deferredQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.md, paddingHorizontal: SPACING.screen },
});
