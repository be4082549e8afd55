import type { Edit } from '@daylark/core';
import { getErrorText } from '@Utils/getErrorText';
import { showNotice } from '@Utils/showNotice';
import { useCallback } from 'react';

import { useClient } from './useClient';

/** Returns false, after telling the user why, when nothing was saved. A list is all or none. */
export type SubmitEdit = (edit: Edit | readonly Edit[]) => boolean;

export function useSubmitEdit(): SubmitEdit {
  const client = useClient();
  return useCallback(
    (edit) => {
      try {
        client.submitEdits([edit].flat());
        return true;
      } catch (error) {
        showNotice({ text: getErrorText(error), tone: 'error' });
        return false;
      }
    },
    [client],
  );
}
