import {
  createArrayParser,
  createEnumParser,
  createNumberParser,
  createObjectParser,
  createTextParser,
  parseDate,
  parseTime,
} from '../fieldParsers';

const parseRecord = createObjectParser({
  id: createTextParser(3),
  date: parseDate,
  time: parseTime,
  kcal: createNumberParser({ min: 0 }),
  level: createNumberParser({ min: 1, max: 50, isInteger: true }),
  state: createEnumParser(['won', 'missed']),
  splits: createArrayParser(createNumberParser({ min: 0 })),
});

const RECORD = {
  id: 'abc',
  date: '2028-02-29',
  time: '2027-01-31T23:59:59.999Z',
  kcal: 0,
  level: 50,
  state: 'won',
  splits: [612.5],
};

test('returns a valid record unchanged', () => {
  expect(parseRecord(RECORD)).toEqual(RECORD);
});

test('drops an unknown field', () => {
  expect(parseRecord({ ...RECORD, note: 'park' })).toEqual(RECORD);
});

test.each([
  ['time', '2027-01-11T13:00:00+03:00', '2027-01-11T10:00:00.000Z'],
  ['time', '2027-01-11T10:00:00Z', '2027-01-11T10:00:00.000Z'],
  ['level', '7', 7],
])('converts %s %j to %j', (name, value, expectedValue) => {
  expect(parseRecord({ ...RECORD, [name]: value })[name]).toBe(expectedValue);
});

test.each([
  ['id', ''],
  ['id', 'abcd'],
  ['id', undefined],
  ['date', '2027-02-29'],
  ['date', '1999-12-31'],
  ['date', ['2027-01-01']],
  ['time', '2027-13-01T10:00:00.000Z'],
  ['time', '2027-01-01T25:00:00.000Z'],
  ['time', '01/02/2027'],
  ['kcal', ''],
  ['kcal', -0.1],
  ['kcal', null],
  ['kcal', 1e300],
  ['level', 0],
  ['level', 51],
  ['level', 1.5],
  ['state', 'active'],
  ['splits', [-1]],
])('rejects %s %j', (name, value) => {
  expect(() => parseRecord({ ...RECORD, [name]: value })).toThrow(`${name} is invalid`);
});
