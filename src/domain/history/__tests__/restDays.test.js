import { listDates } from '../../dates';
import { addRestDates, removeRestDates } from '../restDays';

const TODAY = '2027-01-13';
const TWENTY_NINE_DATES = listDates({ startDate: '2027-03-01', endDate: '2027-03-29' });

test('adds yesterday but no earlier date', () => {
  expect(addRestDates([], ['2027-01-11', '2027-01-12'], TODAY)).toEqual(['2027-01-12']);
});

test('keeps restDates sorted and unique', () => {
  expect(addRestDates(['2027-01-20'], ['2027-01-20', TODAY], TODAY)).toEqual([TODAY, '2027-01-20']);
});

test('accepts the 30th date', () => {
  expect(addRestDates(TWENTY_NINE_DATES, [TODAY], TODAY)).toHaveLength(30);
});

test('returns null for the 31st date', () => {
  expect(addRestDates(TWENTY_NINE_DATES, [TODAY, '2027-01-14'], TODAY)).toBeNull();
});

test('dates before yesterday do not count toward the limit', () => {
  expect(addRestDates(TWENTY_NINE_DATES, ['2027-05-01', '2027-05-02'], '2027-05-01')).toHaveLength(
    31,
  );
});

test('removes yesterday but no earlier date', () => {
  const restDates = ['2027-01-11', '2027-01-12'];

  expect(removeRestDates(restDates, restDates, TODAY)).toEqual(['2027-01-11']);
});
