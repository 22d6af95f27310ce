// The badges of the same kind, for moving between their details.
import { StyleSheet, View } from 'react-native';
import { addOpacity, radii, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useStyles } from '../../context/ThemeContext';
import { getBadgeTitle, listBadgesOfKind } from '../../domain/badges/definitions';
import { Card, CardHeader, Touchable } from '../common';
import BadgeMedal from './BadgeMedal';

const MAX_COLUMN_COUNT = 4;

export default function BadgeSeries({ badge, awards, onSelect }) {
  const styles = useStyles(createStyles);
  const { t, language } = useLocale();
  const series = listBadgesOfKind(badge.kind);
  if (series.length === 1) return null;
  const columnCount =
    series.length > MAX_COLUMN_COUNT ? Math.ceil(series.length / 2) : series.length;
  const cellStyle = { width: `${Math.floor(100 / columnCount)}%` };

  return (
    <Card>
      <CardHeader title={t('badges.detail.series')} />
      <View role="tablist" style={styles.medals}>
        {series.map(({ key }) => (
          <Touchable
            key={key}
            role="tab"
            label={getBadgeTitle(key, language)}
            aria-selected={key === badge.key}
            onPress={() => onSelect(key)}
            style={[styles.medal, cellStyle, key === badge.key && styles.selected]}
          >
            <BadgeMedal
              badgeKey={key}
              size={60}
              isLocked={!awards.some(({ badgeKey }) => badgeKey === key)}
            />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    medals: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
    medal: { alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.tile },
    selected: { backgroundColor: addOpacity(colors.accent, 0.2) },
  });
