import type { Share } from '@Types/services';
import { Share as SystemShare } from 'react-native';

export const share: Share = {
  async shareText(text) {
    const { action } = await SystemShare.share({ message: text });
    return action === SystemShare.dismissedAction ? 'dismissed' : 'shared';
  },
};
