import { AppText } from '@Components/AppText';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '../styles';

type AccountHeaderProps = { icon: ReactNode; title: string; subtitle: string };

export function AccountHeader({ icon, title, subtitle }: AccountHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {icon}
      <View style={styles.flexibleText}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}
