// Adds a weight, or edits or deletes `storedEntry`. A failed write keeps the sheet and its input.
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { DEFAULT_WEIGHT_KG } from '../../domain/daySummary';
import { parseWeightKg } from '../../domain/weight/weightEntry';
import { useToday } from '../../hooks/useClock';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useWeightHistory } from '../../hooks/useHealth';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { useSettings } from '../../hooks/useSettings';
import { useWeightFormatters, useWeightWrites } from '../../hooks/useWeight';
import { Button, ConfirmDialog, Row, Sheet } from '../common';
import EntryDateField from './EntryDateField';
import WeightField from './WeightField';
import WriteFailureNotice from './WriteFailureNotice';

export default function WeightSheet({ storedEntry, onClose }) {
  const { t } = useLocale();
  const { formatRangeError, formatWeight, formatWeightValue } = useWeightFormatters();
  const { units } = useSettings();
  const storeName = useHealthStoreName();
  const today = useToday();
  const latestEntry = useWeightHistory().data?.entries[0];
  const { saveEntry, deleteEntry, failure } = useWeightWrites(storedEntry, onClose);

  const inputRef = useRef(null);
  const initialText = storedEntry ? formatWeightValue(storedEntry.kg) : '';
  const initialDate = storedEntry?.date ?? today;
  const [text, setText] = useState(initialText);
  const [selectedDate, setSelectedDate] = useState(null);
  const date = selectedDate ?? initialDate;
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const kg = parseWeightKg(text, units, storedEntry?.kg);
  // Save appears where "Add weight" was.
  const saveGuardProps = useDoubleTapGuard(text === '');
  const hint =
    latestEntry && !storedEntry
      ? t('weight.entry.latest', { weight: formatWeight(latestEntry.kg) })
      : undefined;

  // The opening animation can end after the sheet has unmounted.
  function handleOpen() {
    if (!storedEntry) inputRef.current?.focus();
  }

  function handleSave() {
    setHasSubmitted(true);
    if (kg !== null) saveEntry.run({ kg, date });
  }

  function handleDelete() {
    setIsConfirmingDelete(false);
    deleteEntry.run();
  }

  const footer = (
    <Row>
      <Button
        label={t('common.save')}
        isLoading={saveEntry.isPending}
        isDisabled={deleteEntry.isPending}
        onPress={handleSave}
        testID="weight-save"
        style={styles.saveButton}
        {...saveGuardProps}
      />
      {storedEntry && (
        <Button
          variant="secondary"
          icon="trash-outline"
          iconColor="red"
          label={t('common.delete')}
          isLoading={deleteEntry.isPending}
          isDisabled={saveEntry.isPending}
          onPress={() => setIsConfirmingDelete(true)}
          testID="weight-delete"
        />
      )}
    </Row>
  );

  return (
    <Sheet
      title={t(storedEntry ? 'weight.entry.editTitle' : 'weight.entry.addTitle')}
      subtitle={t('weight.entry.subtitle', { storeName })}
      footer={footer}
      isDirty={text !== initialText || date !== initialDate}
      onOpen={handleOpen}
      onClose={onClose}
    >
      {failure && <WriteFailureNotice failure={failure} />}
      <WeightField
        ref={inputRef}
        value={text}
        initialKg={(storedEntry ?? latestEntry)?.kg ?? DEFAULT_WEIGHT_KG}
        hint={hint}
        error={hasSubmitted && kg === null ? formatRangeError() : undefined}
        onChangeText={setText}
      />
      <EntryDateField date={date} onChange={setSelectedDate} />
      {isConfirmingDelete && (
        <ConfirmDialog
          isDestructive
          icon="trash-outline"
          title={t('weight.entry.deleteTitle')}
          message={t('weight.entry.deleteMessage', {
            weight: formatWeight(storedEntry.kg),
            storeName,
          })}
          confirmLabel={t('common.delete')}
          onConfirm={handleDelete}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  saveButton: { flex: 1 },
});
