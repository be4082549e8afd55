import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { ListRow } from '@Components/ListRow';
import { SegmentedControl } from '@Components/SegmentedControl';
import { SPACING } from '@Constants/Theme';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { copiedText } from '../browser/browserClipboard';
import { sharePlatform } from '../browser/browserShare';
import { useObservable } from '../state/observable';

const PLATFORM_OPTIONS = [
  { value: 'ios', label: 'Like iOS' },
  { value: 'android', label: 'Like Android' },
] as const;

function BrowserControls(): ReactElement {
  const platform = useObservable(sharePlatform);
  const text = useObservable(copiedText);
  return (
    <>
      <SegmentedControl
        label="Share sheet behaviour"
        options={PLATFORM_OPTIONS}
        value={platform}
        onChange={sharePlatform.setValue}
      />
      <ListRow icon="content-copy" title="Clipboard" subtitle={text ?? 'Nothing yet.'} />
    </>
  );
}

export function SharingSection(): ReactElement {
  return (
    <Card style={styles.card}>
      {Platform.OS === 'web' ? (
        <BrowserControls />
      ) : (
        <AppText variant="caption">A phone uses its own share sheet and clipboard.</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
