import { CONTROLS_TEXT } from '@Constants/Text/controls';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label={CONTROLS_TEXT.back}
      onPress={() => navigation.goBack()}
    />
  );
}
