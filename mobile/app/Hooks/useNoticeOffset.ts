import { NoticeOffsetContext } from '@Contexts/OverlayContext';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

/** Raises notices by `offset` points while the calling screen is focused. */
export function useNoticeOffset(offset: number): void {
  const setOffset = useContext(NoticeOffsetContext);
  useFocusEffect(
    useCallback(() => {
      setOffset(offset);
      return () => setOffset(0);
    }, [offset, setOffset]),
  );
}
