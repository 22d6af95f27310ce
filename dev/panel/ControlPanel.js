// The preview's controls.
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../src/components/common';
import { spacing } from '../../src/constants/theme';
import { useTheme } from '../../src/context/ThemeContext';
import { readQueryParameter, reloadPreview } from '../host';
import { SCENARIO_NAMES } from '../scenarios';
import { restartScenario } from '../startPreview';
import DeviceSection from './DeviceSection';
import { PanelChoice } from './PanelParts';
import RecordsSection from './RecordsSection';
import SettingsSection from './SettingsSection';
import SharedFilesSection from './SharedFilesSection';
import StepsSection from './StepsSection';
import WalkSection from './WalkSection';
import WidgetsSection from './WidgetsSection';

export default function ControlPanel({ preview }) {
  const { colors } = useTheme();

  return (
    <ScrollView style={{ backgroundColor: colors.surface }} contentContainerStyle={styles.content}>
      <AppText variant="cardTitle" isFixedSize>
        Preview controls
      </AppText>
      <PanelChoice
        title="Scenario"
        values={SCENARIO_NAMES}
        selectedValue={preview.scenarioName}
        onSelect={restartScenario}
      />
      <PanelChoice
        title="Text size"
        values={['1', '1.5']}
        selectedValue={readQueryParameter('fontScale') ?? '1'}
        onSelect={(fontScale) => reloadPreview({ fontScale })}
      />
      <StepsSection preview={preview} />
      <DeviceSection preview={preview} />
      <WalkSection preview={preview} />
      <SettingsSection preview={preview} />
      <RecordsSection preview={preview} />
      <SharedFilesSection preview={preview} />
      <WidgetsSection preview={preview} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.xl },
});
