// The two daily goals. Each card opens the sheet that edits its goal.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useSettings } from '../../hooks/useSettings';
import { AppText, Card, Icon, IconTile, Row } from '../common';
import GoalSheet from './GoalSheet';

const GOAL_CARDS = [
  { name: 'stepGoal', icon: 'footsteps', color: 'accent' },
  { name: 'minutesGoal', icon: 'time', color: 'minutes' },
];

export default function GoalCards() {
  const { t, formatNumber } = useLocale();
  const settings = useSettings();
  const [editedName, setEditedName] = useState(null);

  return (
    <View>
      <Row gap="md" style={styles.cards}>
        {GOAL_CARDS.map(({ name, icon, color }) => (
          <Card
            key={name}
            latticeColor={color}
            label={t('common.labelledValue', {
              label: t(`settings.${name}.title`),
              value: settings[name],
            })}
            onPress={() => setEditedName(name)}
            style={styles.card}
            testID={`setting-${name}`}
          >
            <Row style={styles.icons}>
              <IconTile icon={icon} color={color} size={40} />
              <Icon name="create-outline" color="onSurfaceVariant" />
            </Row>
            <View>
              <AppText variant="title" isFixedSize>
                {formatNumber(settings[name])}
              </AppText>
              <AppText variant="caption" color="onSurfaceVariant">
                {t(`settings.${name}.title`)}
              </AppText>
            </View>
          </Card>
        ))}
      </Row>
      {editedName && <GoalSheet name={editedName} onClose={() => setEditedName(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  card: { flex: 1 },
  icons: { justifyContent: 'space-between' },
});
