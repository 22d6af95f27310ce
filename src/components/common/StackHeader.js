// The header of a pushed screen: a round back button, a centred title and one button as `children`.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

export default function StackHeader({
  title,
  subtitle,
  backIcon = 'chevron-back',
  backLabel,
  onBack,
  children,
}) {
  const { t } = useLocale();
  const navigation = useNavigation();

  return (
    <Row style={styles.header}>
      <IconButton
        icon={backIcon}
        label={backLabel ?? t('common.back')}
        onPress={onBack ?? navigation.goBack}
        testID="header-back"
      />
      <View style={styles.titles}>
        <AppText variant="cardTitle" role="heading" align="center">
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titles: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
