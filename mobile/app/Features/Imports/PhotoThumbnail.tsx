import { IconTile } from '@Components/IconTile';
import { SIZES, type ThemeColor } from '@Constants/Theme';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type PhotoThumbnailProps = { uri: string; color: ThemeColor };

/** The icon beneath the image shows while `uri` loads, and when it cannot be decoded. */
export function PhotoThumbnail({ uri, color }: PhotoThumbnailProps): ReactElement {
  return (
    <View aria-hidden testID="photo-thumbnail" style={styles.frame}>
      <IconTile icon="image-outline" color={color} />
      <Image source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: SIZES.iconTile / 4, overflow: 'hidden' },
});
