// Selects up to route.params.maxCount exercises and returns their keys to the builder, in order.
import { useState } from 'react';
import { Button, Icon, Screen, StackHeader } from '../../components/common';
import ExerciseSheet from '../../components/workouts/ExerciseSheet';
import LibraryList from '../../components/workouts/LibraryList';
import ThumbnailCard from '../../components/workouts/ThumbnailCard';
import { getTintStyle } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { MAX_STEP_COUNT } from '../../domain/workouts/steps';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';

export default function ExercisePickerScreen({ navigation, route }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const showToast = useToast();
  const guardProps = useDoubleTapGuard();
  const [selectedKeys, setSelectedKeys] = useState([]);
  const [openExerciseKey, setOpenExerciseKey] = useState(null);

  function toggleSelection(key) {
    if (selectedKeys.includes(key)) {
      setSelectedKeys(selectedKeys.filter((selectedKey) => selectedKey !== key));
    } else if (selectedKeys.length < route.params.maxCount) {
      setSelectedKeys([...selectedKeys, key]);
    } else {
      showToast(t('workouts.builder.stepLimit', { max: MAX_STEP_COUNT }), { isError: true });
    }
  }

  function renderExercise({ key }, cardProps) {
    const isSelected = selectedKeys.includes(key);
    const [icon, color] = isSelected
      ? ['checkmark-circle', 'accent']
      : ['add-circle-outline', 'onSurfaceVariant'];
    return (
      <ThumbnailCard
        {...cardProps}
        {...guardProps}
        role="checkbox"
        aria-checked={isSelected}
        trailing={<Icon name={icon} size={28} color={color} />}
        style={isSelected && getTintStyle(colors.accent)}
        onPress={() => toggleSelection(key)}
        onLongPress={() => setOpenExerciseKey(key)}
      />
    );
  }

  const header = (
    <StackHeader
      title={t('workouts.picker.title')}
      subtitle={t('workouts.picker.hint')}
      backIcon="close"
      backLabel={t('common.close')}
    />
  );
  const footer = (
    <Button
      label={t('workouts.picker.add', { selected: selectedKeys.length })}
      isDisabled={selectedKeys.length === 0}
      onPress={() =>
        navigation.popTo('WorkoutBuilder', { addedExerciseKeys: selectedKeys }, { merge: true })
      }
      testID="picker-add"
    />
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <LibraryList renderExercise={renderExercise} />
      {openExerciseKey && (
        <ExerciseSheet exerciseKey={openExerciseKey} onClose={() => setOpenExerciseKey(null)} />
      )}
    </Screen>
  );
}
