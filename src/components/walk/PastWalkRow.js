// One saved walk in the list.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { getDayPeriod } from '../../domain/walk/walkLog';
import { AppText, Card, Icon, IconTile, Row } from '../common';

const PERIOD_ICONS = {
  morning: { icon: 'sunny', color: 'amber' },
  afternoon: { icon: 'sunny', color: 'orange' },
  evening: { icon: 'cloudy-night', color: 'purple' },
  night: { icon: 'moon', color: 'indigo' },
};

function PastWalkRow({ walkLog: { id, date, startedAt, distanceM, activeSec } }) {
  const { t, formatDistance, formatWeekdayDate } = useLocale();
  const navigation = useNavigation();
  const period = getDayPeriod(new Date(startedAt));
  const name = t(`walk.name.${period}`);
  const day = formatWeekdayDate(date);
  const distance = formatDistance(distanceM, 2);
  const duration = t('common.minutes', { count: Math.round(activeSec / 60) });

  return (
    <Card
      label={[name, day, distance, duration].join(', ')}
      onPress={() => navigation.navigate('WalkDetail', { id })}
      style={styles.card}
      testID="past-walk"
    >
      <IconTile {...PERIOD_ICONS[period]} />
      <View style={styles.texts}>
        <Row isWrapping style={styles.line}>
          <AppText weight="bold">{name}</AppText>
          <AppText variant="cardTitle" weight="extraBold">
            {distance}
          </AppText>
        </Row>
        <Row isWrapping style={styles.line}>
          {[day, duration].map((text) => (
            <AppText key={text} variant="caption" color="onSurfaceVariant">
              {text}
            </AppText>
          ))}
        </Row>
      </View>
      <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
    </Card>
  );
}

export default memo(PastWalkRow);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  texts: { flex: 1 },
  line: { justifyContent: 'space-between', rowGap: 0 },
});
