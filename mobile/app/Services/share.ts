import type { Share } from '@Types/services';
import { Platform, Share as SystemShare } from 'react-native';

export const share: Share = {
  reportsOutcome: () => Platform.OS === 'ios',
  async shareText(text) {
    const { action } = await SystemShare.share({ message: text });
    return action === SystemShare.dismissedAction ? 'dismissed' : 'shared';
  },
};
