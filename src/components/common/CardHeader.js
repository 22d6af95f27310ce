// A card's title line. `children` sit at the end and wrap below the title at large text sizes.
import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

export default function CardHeader({ icon, iconColor = 'accent', title, titleTestID, children }) {
  return (
    <Row isWrapping style={styles.header}>
      <Row style={styles.shrinkable}>
        {icon && <Icon name={icon} color={iconColor} />}
        <AppText variant="cardTitle" role="heading" testID={titleTestID} style={styles.shrinkable}>
          {title}
        </AppText>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  shrinkable: { flexShrink: 1 },
});
