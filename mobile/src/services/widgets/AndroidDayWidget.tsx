// The library calls these components as plain functions: no hooks, no fragments and no null results.
import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type HexColor,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import type { ColorScheme } from '@/constants/colors';
import type { ThemedColor } from '@/features/widgets/themedColor';
import type { WidgetEntry, WidgetRow } from '@/features/widgets/types';

const PADDING = 14;
const MEDIUM_MIN_WIDTH = 250;
const ROWS_MIN_HEIGHT = 140;

interface AndroidDayWidgetProps {
  entry: WidgetEntry;
  scheme: ColorScheme;
  wheelSvg: string;
  /** In density-independent pixels. */
  width: number;
  height: number;
}

export function AndroidDayWidget({ entry, scheme, wheelSvg, width, height }: AndroidDayWidgetProps) {
  const { theme, overline, title, detail, footnote, upcoming } = entry;
  const getColor = (color: ThemedColor) => color[scheme] as HexColor;

  function renderText(text: string, color: ThemedColor, style: TextWidgetStyle, maxLines = 1) {
    if (text === '') return false;
    return (
      <TextWidget
        text={text}
        truncate="END"
        maxLines={maxLines}
        style={{ color: getColor(color), ...style }}
      />
    );
  }

  function renderRow(row: WidgetRow) {
    return (
      <FlexWidget
        key={row.url}
        clickAction="OPEN_URI"
        clickActionData={{ uri: row.url }}
        accessibilityLabel={`${row.time} ${row.title}`}
        style={{ flexDirection: 'row', alignItems: 'center', width: 'match_parent', paddingTop: 7 }}
      >
        <FlexWidget style={{ width: 4, height: 16, borderRadius: 2, backgroundColor: getColor(row.color) }} />
        {renderText(row.time, theme.textSecondary, { fontSize: 13, marginHorizontal: 6 })}
        {renderText(row.title, theme.text, { fontSize: 13, fontWeight: '600' })}
      </FlexWidget>
    );
  }

  function renderSmall() {
    const size = Math.max(40, Math.min(width - 2 * PADDING, height - 2 * PADDING - (footnote ? 74 : 58)));
    return (
      <FlexWidget style={{ width: 'match_parent', alignItems: 'center' }}>
        <SvgWidget svg={wheelSvg} style={{ width: size, height: size, marginBottom: 4 }} />
        {renderText(overline, entry.color, { fontSize: 11, fontWeight: '700' })}
        {renderText(title, theme.text, { fontSize: 16, fontWeight: '700' })}
        {renderText(detail, theme.textSecondary, { fontSize: 12 })}
        {height >= ROWS_MIN_HEIGHT && renderText(footnote, theme.textSecondary, { fontSize: 11 })}
      </FlexWidget>
    );
  }

  function renderMedium() {
    const size = Math.min(height - 2 * PADDING, 0.4 * width);
    const hasRows = upcoming.length > 0 && height >= ROWS_MIN_HEIGHT;
    return (
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
        <OverlapWidget style={{ width: size, height: size }}>
          <SvgWidget svg={wheelSvg} style={{ width: size, height: size }} />
          <FlexWidget style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
            {renderText(entry.dateLabel, theme.textSecondary, { fontSize: 11, fontWeight: '600' })}
          </FlexWidget>
        </OverlapWidget>
        <FlexWidget style={{ flex: 1, marginLeft: PADDING }}>
          {renderText(overline, entry.color, { fontSize: 12, fontWeight: '700' })}
          {renderText(title, theme.text, { fontSize: 20, fontWeight: '700' }, hasRows ? 1 : 2)}
          {renderText(detail, theme.textSecondary, { fontSize: 13 })}
          {hasRows
            ? upcoming.map(renderRow)
            : renderText(footnote, theme.text, { fontSize: 13, marginTop: 6 })}
        </FlexWidget>
      </FlexWidget>
    );
  }

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: entry.url }}
      accessibilityLabel={[overline, title, detail, footnote].filter(Boolean).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        padding: PADDING,
        borderRadius: 20,
        backgroundColor: getColor(theme.background),
      }}
    >
      {width >= MEDIUM_MIN_WIDTH ? renderMedium() : renderSmall()}
    </FlexWidget>
  );
}
