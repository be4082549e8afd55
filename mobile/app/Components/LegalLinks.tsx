import { CONTROLS_TEXT } from '@Constants/Text/controls';
import { SPACING } from '@Constants/Theme';
import { useServices } from '@Hooks/useServices';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Button } from './Button';

/** Opens the operator's privacy page and terms in the browser. */
export function LegalLinks(): ReactElement {
  const { apiUrl } = useServices();
  return (
    <View style={styles.row}>
      {(['privacy', 'terms'] as const).map((path) => (
        <Button
          key={path}
          variant="text"
          size="small"
          label={CONTROLS_TEXT.legalLinks[path]}
          onPress={() => void Linking.openURL(`${apiUrl}/${path}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.md },
});
