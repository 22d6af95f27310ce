// The rings, today's counts and the streak, above the seven days of the week.
import { FlexWidget } from 'react-native-android-widget';
import { getTintStyle, radii, spacing } from '../../constants/theme';
import { drawBrandMark, drawGlyph, drawRing } from './drawings';
import WidgetDrawing from './WidgetDrawing';
import WidgetRings from './WidgetRings';
import WidgetRow from './WidgetRow';
import WidgetText from './WidgetText';

export const MEDIUM_WIDGET_SIZE = { width: 300, height: 160 };

function DayCounts({ canvas, day }) {
  return (
    <FlexWidget
      style={{
        flex: 1,
        width: 0,
        alignItems: canvas.isRtl ? 'flex-end' : 'flex-start',
        [canvas.isRtl ? 'marginRight' : 'marginLeft']: spacing.md * canvas.scale,
      }}
    >
      <WidgetText canvas={canvas} text={day.stepsText} size={28} weight="extraBold" />
      <WidgetText canvas={canvas} text={day.stepGoalText} size={12} color="onSurfaceVariant" />
      <WidgetText canvas={canvas} text={day.minutesText} size={12} weight="bold" color="minutes" />
    </FlexWidget>
  );
}

function StreakTile({ canvas, day }) {
  const { palette, scale } = canvas;
  const color = day.streak > 0 ? palette.streak : palette.onSurfaceVariant;

  return (
    <FlexWidget
      style={{
        ...getTintStyle(color),
        width: 68 * scale,
        height: 74 * scale,
        flexGap: spacing.xxs * scale,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: radii.tile * scale,
      }}
    >
      <WidgetDrawing canvas={canvas} markup={drawGlyph('flame', color)} width={24} />
      <WidgetText canvas={canvas} text={day.streakText} size={12} weight="bold" />
      <WidgetText canvas={canvas} text={day.streakLabel} size={10} color="onSurfaceVariant" />
    </FlexWidget>
  );
}

function drawWeekdayGlyph({ goalMet, isRestDay }, palette) {
  if (goalMet) return drawGlyph('check', palette.accent, 50);
  return isRestDay ? drawGlyph('cup', palette.onSurfaceVariant, 46) : '';
}

function WeekdayRing({ canvas, weekday }) {
  const { palette, scale } = canvas;
  const ring = drawRing({
    diameter: 100,
    strokeWidth: 13,
    progress: weekday.progress,
    gradient: [palette.accent, palette.accent],
    trackColor: palette.onSurfaceVariant,
  });

  return (
    <FlexWidget style={{ flex: 1, width: 0, alignItems: 'center', flexGap: spacing.xs * scale }}>
      <WidgetDrawing
        canvas={canvas}
        markup={ring + drawWeekdayGlyph(weekday, palette)}
        width={28}
      />
      <WidgetText
        canvas={canvas}
        text={weekday.label}
        size={11}
        weight={weekday.isToday ? 'bold' : 'regular'}
        color={weekday.isToday ? 'onSurface' : 'onSurfaceVariant'}
      />
    </FlexWidget>
  );
}

export default function MediumWidget({ canvas, day }) {
  return (
    <FlexWidget
      style={{ width: 'match_parent', height: 'match_parent', justifyContent: 'space-evenly' }}
    >
      <FlexWidget style={{ width: 'match_parent', paddingHorizontal: 6 * canvas.scale }}>
        <WidgetRow canvas={canvas}>
          <WidgetRings canvas={canvas} day={day} size={78} strokeWidth={12}>
            <WidgetDrawing canvas={canvas} markup={drawBrandMark(canvas.palette)} width={28} />
          </WidgetRings>
          <DayCounts canvas={canvas} day={day} />
          <StreakTile canvas={canvas} day={day} />
        </WidgetRow>
      </FlexWidget>
      <WidgetRow canvas={canvas}>
        {day.week.map((weekday) => (
          <WeekdayRing key={weekday.label} canvas={canvas} weekday={weekday} />
        ))}
      </WidgetRow>
    </FlexWidget>
  );
}
