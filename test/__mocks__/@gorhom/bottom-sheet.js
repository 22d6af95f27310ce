// Renders a sheet's content and footer without gestures or animation.
import { ScrollView, View } from 'react-native';

export const BottomSheetFooter = View;
export const BottomSheetScrollView = ScrollView;

export default function BottomSheet({ children, footerComponent: Footer }) {
  return (
    <View>
      {children}
      <Footer />
    </View>
  );
}
