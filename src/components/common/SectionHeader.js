// The title above a group of cards, with an optional `detail` text or a link (actionLabel, onAction).
import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

export default function SectionHeader({ title, detail, actionLabel, onAction }) {
  return (
    <Row style={styles.header}>
      <AppText variant="cardTitle" role="heading" style={styles.title}>
        {title}
      </AppText>
      {detail && (
        <AppText variant="caption" color="onSurfaceVariant">
          {detail}
        </AppText>
      )}
      {onAction && (
        <Touchable label={actionLabel} onPress={onAction} style={styles.action}>
          <AppText variant="caption" weight="bold" color="accent" align="end">
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, marginBottom: -6 },
  title: { flex: 1 },
  action: { justifyContent: 'center', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
