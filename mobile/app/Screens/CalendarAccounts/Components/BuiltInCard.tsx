import { Lark } from '@Components/Lark';
import { CALENDAR_ACCOUNTS_TEXT as TEXT } from '@Constants/Text/calendarAccounts';
import { SIZES } from '@Constants/Theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from '../styles';
import { AccountHeader } from './AccountHeader';
import { CalendarList } from './CalendarList';

export function BuiltInCard(): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={TEXT.builtIn.title} style={styles.account}>
      <AccountHeader icon={<Lark pose="default" size={SIZES.touchTarget} />} {...TEXT.builtIn} />
      <CalendarList account={null} />
    </View>
  );
}
