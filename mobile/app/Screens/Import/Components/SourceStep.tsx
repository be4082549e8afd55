import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Card } from '@Components/Card';
import type { IconName } from '@Components/Icon';
import { IconTile } from '@Components/IconTile';
import { LarkHero } from '@Components/LarkHero';
import { Screen } from '@Components/Screen';
import { TwoColumnGrid } from '@Components/TwoColumnGrid';
import { IMPORT_SOURCE_TEXT, IMPORT_TEXT } from '@Constants/Text/imports';
import { SPACING, type ThemeColor } from '@Constants/Theme';
import { useServices } from '@Hooks/useServices';
import { useTheme } from '@Hooks/useTheme';
import type { DocumentSourceName } from '@Types/services';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePickDocument } from '../hooks/usePickDocument';
import { OfflineBanner } from './OfflineBanner';

const TEXT = IMPORT_TEXT.source;

const SOURCES: { name: DocumentSourceName; icon: IconName; color: ThemeColor }[] = [
  { name: 'pdf', icon: 'file-document-outline', color: 'accentBlue' },
  { name: 'scanner', icon: 'line-scan', color: 'accentViolet' },
  { name: 'camera', icon: 'camera-outline', color: 'success' },
  { name: 'library', icon: 'image-multiple-outline', color: 'accentPink' },
];

type SourceStepProps = { onUploadStarted: (importId: string) => void };

export function SourceStep({ onUploadStarted }: SourceStepProps): ReactElement {
  const { device } = useServices();
  const { getAccent } = useTheme();
  const { pickDocument, activeSourceName, isCameraDenied } = usePickDocument(onUploadStarted);

  return (
    <Screen title={IMPORT_TEXT.title}>
      <OfflineBanner />
      {isCameraDenied && (
        <Banner
          tone="warning"
          icon="camera-off-outline"
          text={TEXT.cameraDenied}
          actionLabel={TEXT.openSettings}
          onAction={() => void device.openSettings()}
        />
      )}
      <LarkHero
        pose="default"
        icons={['file-document-outline', 'school-outline', 'calendar-check-outline']}
        title={TEXT.title}
        text={TEXT.text}
      />
      <TwoColumnGrid>
        {SOURCES.map(({ name, icon, color }) => (
          <Card
            key={name}
            color={color}
            label={IMPORT_SOURCE_TEXT[name].label}
            onPress={() => pickDocument(name)}
            style={styles.tile}
          >
            <View style={styles.tileHeader}>
              <IconTile round icon={icon} color={color} size={44} />
              {name === activeSourceName && (
                <ActivityIndicator aria-label={TEXT.preparing} color={getAccent(color)} />
              )}
            </View>
            <AppText variant="bodyStrong">{IMPORT_SOURCE_TEXT[name].label}</AppText>
            <AppText variant="caption" color="textMuted">
              {IMPORT_SOURCE_TEXT[name].hint}
            </AppText>
          </Card>
        ))}
      </TwoColumnGrid>
      <AppText variant="caption" color="textMuted" style={styles.limits}>
        {TEXT.limits}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  tileHeader: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACING.sm },
  limits: { alignSelf: 'center', maxWidth: 260, textAlign: 'center' },
});
