// A ListRow that opens the route called `routeName`.
import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../common';

export default function LinkRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();

  return (
    <ListRow
      onPress={() => navigation.navigate(routeName)}
      testID={`link-${routeName}`}
      {...rowProps}
    />
  );
}
