import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { IconTile } from '@Components/IconTile';
import { Touchable } from '@Components/Touchable';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { styles } from '../styles';
import { ProfileSheet } from './ProfileSheet';

export function ProfileCard(): ReactElement {
  const { name, email } = useUser();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsEditing(true)} style={styles.summaryCard}>
        <IconTile round icon="account-outline" color="primaryText" />
        <View style={styles.summaryText}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name ?? SETTINGS_TEXT.addName}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </AppText>
        </View>
        <Icon name="pencil-outline" color="textMuted" />
      </Touchable>
      <ProfileSheet visible={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}
