// The badges of the same kind, for moving between their details.
import { StyleSheet, View } from 'react-native';
import { addOpacity, radii, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useStyles } from '../../context/ThemeContext';
import { getBadgeTitle, listBadgesOfKind } from '../../domain/badges/definitions';
import { Card, CardHeader, Touchable } from '../common';
import BadgeMedal from './BadgeMedal';

export default function BadgeSeries({ badge, awards, onSelect }) {
  const styles = useStyles(createStyles);
  const { t, language } = useLocale();
  const series = listBadgesOfKind(badge.kind);
  if (series.length === 1) return null;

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
            style={[styles.medal, key === badge.key && styles.selected]}
          >
            <BadgeMedal
              badgeKey={key}
              size={series.length > 4 ? 46 : 64}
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
    medals: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
    medal: { padding: spacing.xs, borderRadius: radii.tile },
    selected: { backgroundColor: addOpacity(colors.accent, 0.2) },
  });
