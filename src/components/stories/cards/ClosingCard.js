// The closing summary as a ticket, whose bars are the days of the week or the months of the year.
import { max } from 'd3-array';
import { Line, Path } from 'react-native-svg';
import { CARD_CONTENT_WIDTH } from '../../../constants/stories';
import { useLocale } from '../../../context/LocaleContext';
import { useTheme } from '../../../context/ThemeContext';
import { CanvasDrawing, CanvasText, CanvasView } from '../canvas';
import { formatStoryDistance } from './formatStoryDistance';

const TICKET_HEIGHT = 430;
const FOLD_Y = 250;
const MAX_BAR_HEIGHT = 96;
const UPPER_PATH = `M24 0H288a24 24 0 0 1 24 24V${FOLD_Y - 12}a12 12 0 0 0-12 12H12a12 12 0 0 0-12-12V24a24 24 0 0 1 24-24Z`;
const LOWER_PATH = `M12 ${FOLD_Y}H300a12 12 0 0 0 12 12V${TICKET_HEIGHT - 24}a24 24 0 0 1-24 24H24a24 24 0 0 1-24-24V${FOLD_Y + 12}a12 12 0 0 0 12-12Z`;

function TicketFigure({ label, value, size = 26, style }) {
  return (
    <CanvasView style={style}>
      <CanvasText size={13} color="onAccent">
        {label}
      </CanvasText>
      <CanvasText size={size} weight="extraBold" color="background">
        {value}
      </CanvasText>
    </CanvasView>
  );
}

export default function ClosingCard({ statistics, bucketSteps }) {
  const { colors } = useTheme();
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const distance = formatStoryDistance(locale, statistics);
  const maxSteps = max(bucketSteps);
  const figures = [
    { label: t('history.dailyAverage'), value: formatNumber(statistics.averageSteps) },
    { label: t('history.bestDay'), value: formatNumber(statistics.bestDay.steps) },
    { label: t('history.goalDays'), value: formatNumber(statistics.goalDayCount) },
    { label: t('stories.summary.distance', { unit: distance.unit }), value: distance.value },
  ];

  return (
    <>
      <CanvasText size={28} weight="extraBold" align="center">
        {t('stories.summary.title')}
      </CanvasText>
      <CanvasView style={styles.ticket}>
        <CanvasDrawing width={CARD_CONTENT_WIDTH} height={TICKET_HEIGHT} style={styles.outline}>
          <Path d={UPPER_PATH} fill={colors.accent} />
          <Path d={LOWER_PATH} fill={colors.onSurface} />
          <Line
            x1={18}
            x2={CARD_CONTENT_WIDTH - 18}
            y1={FOLD_Y}
            y2={FOLD_Y}
            stroke={colors.onAccent}
            strokeWidth={2}
            strokeDasharray={[6, 6]}
          />
        </CanvasDrawing>
        <CanvasView style={styles.upperPart}>
          <TicketFigure
            label={t('history.totalSteps')}
            value={formatNumber(statistics.totalSteps)}
            size={46}
          />
          <CanvasView style={styles.bars}>
            {bucketSteps.map((steps, index) => (
              <CanvasView
                key={index}
                style={{
                  ...styles.bar,
                  height: (MAX_BAR_HEIGHT * steps) / maxSteps,
                  opacity: steps === maxSteps ? 1 : 0.35,
                  backgroundColor: colors.onAccent,
                }}
              />
            ))}
          </CanvasView>
        </CanvasView>
        <CanvasView style={styles.lowerPart}>
          {figures.map((figure) => (
            <TicketFigure key={figure.label} {...figure} style={styles.figure} />
          ))}
        </CanvasView>
      </CanvasView>
    </>
  );
}

const styles = {
  ticket: { height: TICKET_HEIGHT, marginBottom: 12 },
  outline: { position: 'absolute' },
  upperPart: { height: FOLD_Y, justifyContent: 'space-between', padding: 22 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  bar: { flex: 1, minHeight: 4, borderRadius: 6 },
  lowerPart: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, padding: 22 },
  figure: { width: '50%' },
};
