import { getEntryAt, WIDGET_SNAPSHOT_VERSION } from '@daylark/core';
import type { Clock, Widgets } from '@Types/services';
import { DARK_PALETTE, LIGHT_PALETTE } from '@Utils/createPalette';
import type { WidgetTaskHandler } from 'react-native-android-widget';

import { SIGNED_OUT_SNAPSHOT } from '../buildWidgetSnapshot';
import { createPromptEntry } from '../widgetEntries';
import { TodayWidget } from './TodayWidget';

/** The handler runs in a headless task, so it draws from the stored snapshot alone. */
export function createWidgetTaskHandler(
  readSnapshot: Widgets['readSnapshot'],
  clock: Pick<Clock, 'now'>,
): WidgetTaskHandler {
  return async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    const { version, entries } = (await readSnapshot()) ?? SIGNED_OUT_SNAPSHOT;
    const entry =
      version === WIDGET_SNAPSHOT_VERSION
        ? getEntryAt(entries, clock.now())
        : createPromptEntry('outdated', 0);
    renderWidget({
      light: <TodayWidget entry={entry} size={widgetInfo} palette={LIGHT_PALETTE} />,
      dark: <TodayWidget entry={entry} size={widgetInfo} palette={DARK_PALETTE} />,
    });
  };
}
