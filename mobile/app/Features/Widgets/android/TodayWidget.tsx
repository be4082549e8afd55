// The library calls these components as plain functions: they never return null, and they use no
// hooks, not even React Compiler's.
'use no memo';

import { FONTS, RADIUS, SPACING } from '@Constants/Theme';
import type { WidgetColor, WidgetEntry, WidgetItem } from '@daylark/core';
import type { Palette } from '@Utils/createPalette';
import type { ReactElement } from 'react';
import { FlexWidget, type HexColor, TextWidget } from 'react-native-android-widget';

/** In dp. Below these sizes the next item shrinks to one line, and then disappears. */
const MIN_TWO_COLUMN_WIDTH = 250;
const MIN_TALL_HEIGHT = 150;

const TEXT_STYLES = {
  title: { fontFamily: FONTS.semiBold, fontSize: 20 },
  subtitle: { fontFamily: FONTS.semiBold, fontSize: 16 },
  caption: { fontFamily: FONTS.medium, fontSize: 13 },
};

type LineProps = {
  text: string;
  color: string;
  variant?: keyof typeof TEXT_STYLES;
  maxLines?: number;
};

type NextCardProps = { label: string; item: WidgetItem; isTall: boolean; palette: Palette };

type TodayWidgetProps = {
  entry: WidgetEntry;
  size: { width: number; height: number };
  palette: Palette;
};

function pickColor({ light, dark }: WidgetColor, { isDark }: Palette): string {
  return isDark ? dark : light;
}

function Line({ text, color, variant = 'caption', maxLines = 1 }: LineProps): ReactElement {
  const style = { ...TEXT_STYLES[variant], color: color as HexColor };
  return <TextWidget text={text} maxLines={maxLines} truncate="END" style={style} />;
}

function NextCard({ label, item, isTall, palette }: NextCardProps): ReactElement {
  const { colors } = palette;
  const accent = pickColor(item.color, palette);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: item.url }}
      accessibilityLabel={[label, item.title, item.timeText].join(', ')}
      style={{
        flex: 1,
        width: 0,
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: SPACING.md,
        borderRadius: RADIUS.card,
        backgroundColor: palette.getTint(accent) as HexColor,
      }}
    >
      <Line text={label} color={accent} />
      <FlexWidget>
        <Line text={item.title} color={colors.text} variant="subtitle" maxLines={isTall ? 3 : 1} />
        <Line text={item.timeText} color={colors.textMuted} />
      </FlexWidget>
    </FlexWidget>
  );
}

/** Android draws the widget as a still image, so it shows an end time instead of a countdown. */
export function TodayWidget({ entry, size, palette }: TodayWidgetProps): ReactElement {
  const { colors } = palette;
  const { label, title, detail, nextLabel, nextText, nextItem } = entry;
  const isWide = size.width >= MIN_TWO_COLUMN_WIDTH;
  const isTall = size.height >= MIN_TALL_HEIGHT;

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: entry.url }}
      accessibilityLabel={[label, title, detail].join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        padding: SPACING.sm,
        borderRadius: RADIUS.sheet,
        backgroundColor: colors.background as HexColor,
      }}
    >
      <FlexWidget
        style={{
          flex: 1,
          width: 0,
          height: 'match_parent',
          justifyContent: 'space-between',
          paddingHorizontal: SPACING.sm,
          paddingVertical: isWide ? SPACING.md : SPACING.xs,
        }}
      >
        <Line text={label} color={pickColor(entry.color, palette)} />
        <FlexWidget>
          <Line
            text={title}
            color={colors.text}
            variant={isTall ? 'title' : 'subtitle'}
            maxLines={isWide && !isTall ? 1 : 2}
          />
          <Line text={detail} color={colors.textMuted} maxLines={isTall && !nextItem ? 2 : 1} />
          {nextItem && isTall && !isWide && (
            <FlexWidget style={{ marginTop: SPACING.sm }}>
              <Line text={nextLabel} color={pickColor(nextItem.color, palette)} />
              <Line text={nextText} color={colors.text} />
            </FlexWidget>
          )}
        </FlexWidget>
      </FlexWidget>
      {nextItem && isWide && (
        <NextCard label={nextLabel} item={nextItem} isTall={isTall} palette={palette} />
      )}
    </FlexWidget>
  );
}
