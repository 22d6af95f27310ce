import { parsePlanForm } from '../weightPlanForm';

function parseForm(values, context) {
  return parsePlanForm(
    { height: '175', inches: '', birthYear: '1992', target: '70', weeklyKg: 0.75, ...values },
    {
      currentKg: 90,
      storedHeightCm: null,
      units: 'metric',
      sex: 'male',
      today: '2027-01-13',
      ...context,
    },
  );
}

function parseImperialForm(values, context) {
  return parseForm(
    { height: '5', inches: '9', target: '160', ...values },
    { units: 'imperial', ...context },
  );
}

test('parses Arabic-Indic digits in every field', () => {
  expect(parseForm({ height: '١٧٥', birthYear: '١٩٩٢', target: '٧٢٫٥' }).input).toEqual({
    startKg: 90,
    startDate: '2027-01-13',
    targetKg: 72.5,
    weeklyKg: 0.75,
    heightCm: 175,
    birthYear: 1992,
    sex: 'male',
  });
});

test.each([
  ['height', '', 'invalid'],
  ['height', '119', 'invalid'],
  ['height', '231', 'invalid'],
  ['birthYear', '', 'invalid'],
  ['birthYear', '199', 'invalid'],
  ['birthYear', '1412', 'invalid'],
  ['birthYear', '2028', 'invalid'],
  ['birthYear', '2010', 'underage'],
  ['target', '', 'invalid'],
  ['target', '7', 'invalid'],
  ['target', '56.6', 'belowBmiLimit'],
  ['target', '90', 'notBelowCurrent'],
])('rejects a %s of %p as %s', (name, text, code) => {
  const { errors, input } = parseForm({ [name]: text });

  expect({ errors, input }).toEqual({ errors: { [name]: code }, input: null });
});

test.each([
  ['height', '120'],
  ['birthYear', '2009'],
  ['target', '56.7'],
  ['target', '89.9'],
])('accepts a %s of %p', (name, text) => {
  expect(parseForm({ [name]: text }).errors).toEqual({});
});

test('allows a target at a BMI of exactly 18.5', () => {
  expect(parseForm({ height: '200', target: '74' })).toMatchObject({
    minTarget: 74,
    input: { targetKg: 74 },
  });
});

test('allows no target when the current weight is the lowest allowed', () => {
  expect(parseForm({ target: '' }, { currentKg: 56.7 }).errors).toEqual({
    target: 'noHealthyTarget',
  });
});

describe('imperial units', () => {
  test('converts feet and inches', () => {
    expect(parseImperialForm().input.heightCm).toBeCloseTo(175.26);
  });

  test('reads empty inches as 0', () => {
    expect(parseImperialForm({ height: '6', inches: '' }).input.heightCm).toBeCloseTo(182.88);
  });

  test('rejects 12 inches', () => {
    expect(parseImperialForm({ inches: '12' }).errors).toEqual({ height: 'invalid' });
  });

  test('keeps the stored height when its rounded fields are unchanged', () => {
    expect(parseImperialForm({}, { storedHeightCm: 175 }).input.heightCm).toBe(175);
  });

  test('names the lowest target in pounds', () => {
    expect(parseImperialForm({ target: '125.2' })).toMatchObject({
      minTarget: 125.3,
      errors: { target: 'belowBmiLimit' },
    });
  });
});

test('keeps storedTargetKg while the field still shows it in pounds', () => {
  expect(parseImperialForm({ target: '149.9' }, { storedTargetKg: 68 }).input.targetKg).toBe(68);
});

test('returns the weight at a BMI of 24.9 as maxHealthyKg', () => {
  expect(parseForm({ height: '200' }).maxHealthyKg).toBe(99.6);
});

test('returns no maxHealthyKg for an incomplete height', () => {
  expect(parseForm({ height: '17' }).maxHealthyKg).toBeNull();
});
