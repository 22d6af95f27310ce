import { filterLibrary } from '../filterLibrary';

function listMatchingKeys(filters) {
  return filterLibrary(filters).map(({ key }) => key);
}

test.each([
  ['diacritics in the query', 'قُرْفُصَاءُ السُّومو', 'sumo-squat'],
  ['diacritics in the name', 'تسلق', 'mountain-climber'],
  ['hamza on alif', 'الاندفاع الامامي', 'forward-lunge'],
  ['hamza on yaa', 'الضغط على الحايط', 'wall-push-up'],
  ['a missing final hamza', 'قرفصا السومو', 'sumo-squat'],
  ['taa marbuta', 'وضعيه الطفل', 'child-pose'],
  ['alif maqsura', 'المشى فى المكان', 'march-in-place'],
  ['tatweel', 'كوبـــرا', 'cobra-stretch'],
  ['an added definite article', 'الملاكمة', 'shadow-boxing'],
  ['word order and spaces', '  جانبي   بلانك ', 'side-plank'],
  ['case and hyphens', 'PIKE PUSHUP', 'pike-push-up'],
  ['a straight apostrophe', "child's", 'child-pose'],
  ['an English plural', 'reverse crunches', 'reverse-crunch'],
  ['the word for exercise', 'تمرين الكوبرا', 'cobra-stretch'],
])('ignores %s', (_, query, expectedKey) => {
  expect(listMatchingKeys({ query })).toEqual([expectedKey]);
});

test('matches a colloquial keyword', () => {
  expect(listMatchingKeys({ query: 'لانجز' })).toEqual([
    'forward-lunge',
    'reverse-lunge',
    'side-lunge',
  ]);
});

test.each([
  ['تمارين البطن', 12],
  ['warm up', 10],
])('matches the body area in "%s"', (query, expectedCount) => {
  expect(listMatchingKeys({ query })).toHaveLength(expectedCount);
});

test('combines the query with bodyArea', () => {
  expect(listMatchingKeys({ query: 'squat', bodyArea: 'cardio' })).toEqual(['squat-jump']);
});

test('excludes jumping on request', () => {
  expect(listMatchingKeys({ bodyArea: 'cardio', isJumpingExcluded: true })).toEqual([
    'mountain-climber',
    'step-jacks',
    'shadow-boxing',
  ]);
});

test('returns all 60 for a blank query', () => {
  expect(listMatchingKeys({ query: ' ' })).toHaveLength(60);
});

test('a singular that ends in taa marbuta matches its dual', () => {
  expect(listMatchingKeys({ query: 'ركبة' })).toContain('knee-push-up');
});

test('abs does not match abduction', () => {
  expect(listMatchingKeys({ query: 'abs' })).not.toContain('standing-side-leg-raise');
});
