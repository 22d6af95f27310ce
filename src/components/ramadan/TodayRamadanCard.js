// From a week before Ramadan to its end: the offer of Ramadan mode, or its calendar once it is on.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { isRamadanSeason } from '../../domain/ramadan/ramadanCalendar';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useRamadan } from '../../hooks/useRamadan';
import CalendarCard from '../activity/CalendarCard';
import { AppText, Button, Divider, Row } from '../common';
import RingCalendar from '../history/RingCalendar';
import RamadanBanner from './RamadanBanner';
import RamadanHeading from './RamadanHeading';
import RamadanPlanRow from './RamadanPlanRow';

function RamadanOffer({ ramadan, onAccept }) {
  const { t } = useLocale();
  const dismissal = useAction(useServices().ramadan.dismissOffer);

  return (
    <RamadanBanner testID="ramadan-offer">
      <RamadanHeading ramadan={ramadan} />
      <AppText>{t('ramadan.offer.message')}</AppText>
      <Row isWrapping>
        <Button
          isCompact
          label={t('ramadan.offer.accept')}
          onPress={onAccept}
          style={styles.action}
          testID="ramadan-offer-accept"
        />
        <Button
          isCompact
          variant="text"
          label={t('ramadan.offer.dismiss')}
          onPress={dismissal.run}
          style={styles.action}
        />
      </Row>
    </RamadanBanner>
  );
}

export default function TodayRamadanCard() {
  const navigation = useNavigation();
  const today = useToday();
  const { ramadan, openPeriod, isOfferDismissed } = useRamadan();
  const openRamadanMode = () => navigation.navigate('RamadanMode');

  if (!isRamadanSeason(ramadan, today)) return null;
  if (!openPeriod) {
    return !isOfferDismissed && <RamadanOffer ramadan={ramadan} onAccept={openRamadanMode} />;
  }
  return (
    <CalendarCard latticeColor="amber" testID="ramadan-calendar">
      <RamadanHeading ramadan={ramadan} onPress={openRamadanMode} testID="ramadan-edit" />
      {today >= ramadan.startDate && <RingCalendar range={ramadan} />}
      <Divider />
      <RamadanPlanRow />
    </CalendarCard>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
