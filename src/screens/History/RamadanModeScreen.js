// Turns Ramadan mode on or off, and sets its goal and reminder window.
import { useState } from 'react';
import {
  AppText,
  Button,
  Card,
  Chip,
  ConfirmDialog,
  DiscardGuard,
  Row,
  Screen,
  StackHeader,
  ToggleRow,
} from '../../components/common';
import StepGoalPicker from '../../components/goals/StepGoalPicker';
import RamadanBanner from '../../components/ramadan/RamadanBanner';
import RamadanHeading from '../../components/ramadan/RamadanHeading';
import RamadanPlanRow from '../../components/ramadan/RamadanPlanRow';
import RamadanRemindersCard from '../../components/ramadan/RamadanRemindersCard';
import { useLocale } from '../../context/LocaleContext';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useRamadan } from '../../hooks/useRamadan';
import { useRamadanForm } from '../../hooks/useRamadanForm';
import { useSettings } from '../../hooks/useSettings';
import { formatDateRange } from '../../i18n/periodFormatters';

export default function RamadanModeScreen() {
  const locale = useLocale();
  const { t } = locale;
  const { stepGoal } = useSettings();
  const { ramadan, openPeriod } = useRamadan();
  const { values, changeValues, ...form } = useRamadanForm(openPeriod);
  const [isConfirmingDisable, setIsConfirmingDisable] = useState(false);
  const isSaved = Boolean(openPeriod) && !form.isDirty;
  const guardProps = useDoubleTapGuard(isSaved);

  function handleDisable() {
    setIsConfirmingDisable(false);
    form.disableMode();
  }

  const footer = isSaved ? (
    <Button
      variant="secondary"
      label={t('ramadan.turnOff')}
      isLoading={form.isSaving}
      onPress={() => setIsConfirmingDisable(true)}
      testID="ramadan-disable"
      {...guardProps}
    />
  ) : (
    <Button
      label={t(openPeriod ? 'common.save' : 'ramadan.turnOn')}
      isLoading={form.isSaving}
      onPress={form.submitForm}
      testID="ramadan-save"
    />
  );

  return (
    <Screen header={<StackHeader title={t('ramadan.title')} />} footer={footer}>
      <RamadanBanner>
        <RamadanHeading ramadan={ramadan} />
        <Row isWrapping>
          <Chip icon="calendar-outline" label={formatDateRange(locale, ramadan)} />
          {openPeriod && <Chip icon="checkmark" color="amber" label={t('ramadan.isOn')} />}
        </Row>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('ramadan.explanation')}
        </AppText>
      </RamadanBanner>
      <Card>
        <ToggleRow
          icon="footsteps"
          title={t('ramadan.goal.title')}
          subtitle={t('ramadan.goal.hint', { goal: stepGoal })}
          isOn={values.hasGoal}
          onChange={(hasGoal) => changeValues({ hasGoal })}
          testID="ramadan-goal-toggle"
        />
        {values.hasGoal && (
          <StepGoalPicker
            text={values.goalText}
            onChangeText={(goalText) => changeValues({ goalText })}
            shouldShowError={form.hasSubmitted}
          />
        )}
      </Card>
      <RamadanRemindersCard
        startHour={values.startHour}
        endHour={values.endHour}
        onChange={changeValues}
      />
      <Card>
        <RamadanPlanRow />
      </Card>
      <DiscardGuard isDirty={form.isDirty} />
      {isConfirmingDisable && (
        <ConfirmDialog
          icon="moon"
          title={t('ramadan.confirmOff.title')}
          message={t('ramadan.confirmOff.message')}
          confirmLabel={t('ramadan.confirmOff.action')}
          onConfirm={handleDisable}
          onCancel={() => setIsConfirmingDisable(false)}
        />
      )}
    </Screen>
  );
}
