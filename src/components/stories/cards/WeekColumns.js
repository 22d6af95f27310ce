// Seven days as columns. A day that met its goal is solid and has a check mark.
import { max } from 'd3-array';
import { addOpacity } from '../../../constants/theme';
import { useLocale } from '../../../context/LocaleContext';
import { useTheme } from '../../../context/ThemeContext';
import { getWeekday } from '../../../domain/dates';
import { CanvasIcon, CanvasText, CanvasView } from '../canvas';

const COLUMN_HEIGHT = 256;
const COLUMN_WIDTH = 36;

function DayColumn({ day: { date, steps, goalMet }, maxSteps }) {
  const { colors } = useTheme();
  const { formatNumber, formatWeekday } = useLocale();
  const fillStyle = {
    ...styles.fill,
    height: Math.max(goalMet ? COLUMN_WIDTH : 0, (COLUMN_HEIGHT * steps) / maxSteps),
    backgroundColor: addOpacity(colors.accent, goalMet ? 1 : 0.4),
  };

  return (
    <CanvasView style={styles.day}>
      <CanvasView style={{ ...styles.column, backgroundColor: colors.surface }}>
        <CanvasView style={fillStyle}>
          {goalMet && (
            <CanvasView style={styles.check}>
              <CanvasIcon name="checkmark-circle" size={28} color="onAccent" />
            </CanvasView>
          )}
        </CanvasView>
      </CanvasView>
      <CanvasText size={13} weight="bold">
        {formatWeekday(getWeekday(date), 'abbreviated')}
      </CanvasText>
      <CanvasText size={11} color="onSurfaceVariant">
        {steps > 0 ? formatNumber(steps) : '–'}
      </CanvasText>
    </CanvasView>
  );
}

/** `days` is [{ date, steps, goalMet }]. */
export default function WeekColumns({ days }) {
  const maxSteps = max(days, (day) => day.steps);

  return (
    <CanvasView style={styles.days}>
      {days.map((day) => (
        <DayColumn key={day.date} day={day} maxSteps={maxSteps} />
      ))}
    </CanvasView>
  );
}

const styles = {
  days: { flexDirection: 'row', marginHorizontal: -4 },
  day: { flex: 1, alignItems: 'center' },
  column: {
    justifyContent: 'flex-end',
    width: COLUMN_WIDTH,
    height: COLUMN_HEIGHT,
    marginBottom: 8,
    borderRadius: COLUMN_WIDTH / 2,
    overflow: 'hidden',
  },
  fill: { alignItems: 'center', borderRadius: COLUMN_WIDTH / 2 },
  check: { marginTop: 3 },
};
