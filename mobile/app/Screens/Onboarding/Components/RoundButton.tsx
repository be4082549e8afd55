import { Icon, type IconName } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from '../styles';

type RoundButtonProps = { icon: IconName; label: string; onPress: () => void };

export function RoundButton({ icon, label, onPress }: RoundButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.roundButtonRing}>
      <View style={styles.roundButton}>
        <Icon name={icon} size={28} color="onPrimary" />
      </View>
    </Touchable>
  );
}
