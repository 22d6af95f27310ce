// The published snapshot, drawn by the real Android widget components or listed as JSON.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../src/constants/theme';
import { useTheme } from '../../src/context/ThemeContext';
import { addDaysToDate } from '../../src/domain/dates';
import { selectWidgetContent } from '../../src/domain/widgetContent';
import { renderAndroidWidget } from '../../src/widgets/android';
import AndroidWidgetView from './AndroidWidgetView';
import { PanelChoice, PanelText } from './PanelParts';

const DAY_OFFSETS = { published: 0, 'after midnight': 1, 'two days later': 2 };

// Sizes in dp on launchers with square and with tall cells.
const WIDGET_INFOS = {
  'small-square': { widgetName: 'SmallWidget', width: 150, height: 150 },
  'small-tall': { widgetName: 'SmallWidget', width: 138, height: 190 },
  'medium-wide': { widgetName: 'MediumWidget', width: 300, height: 160 },
  'medium-tall': { widgetName: 'MediumWidget', width: 276, height: 190 },
};

function HomeScreen({ content }) {
  const { colors } = useTheme();

  return (
    <View
      testID="preview-widgets"
      style={[styles.homeScreen, { backgroundColor: colors.background }]}
    >
      {Object.entries(WIDGET_INFOS).map(([name, widgetInfo]) => (
        <View
          key={name}
          testID={`preview-widget-${name}`}
          style={{ width: widgetInfo.width, height: widgetInfo.height }}
        >
          <AndroidWidgetView element={renderAndroidWidget(widgetInfo, content).dark} />
        </View>
      ))}
    </View>
  );
}

export default function WidgetsSection({ preview }) {
  const snapshot = useStore(preview.fakeStore, (state) => state.widgetSnapshot);
  const [viewName, setViewName] = useState('published');
  if (!snapshot) return null;

  return (
    <>
      <PanelChoice
        title="Widget snapshot"
        values={[...Object.keys(DAY_OFFSETS), 'JSON']}
        selectedValue={viewName}
        onSelect={setViewName}
      />
      {viewName === 'JSON' ? (
        <PanelText>{JSON.stringify(snapshot, null, 2)}</PanelText>
      ) : (
        <HomeScreen
          content={selectWidgetContent(
            snapshot,
            addDaysToDate(snapshot.date, DAY_OFFSETS[viewName]),
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  homeScreen: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.xl,
    paddingVertical: spacing.lg,
  },
});
