import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createWidgetSnapshot } from '../../test/widgetSnapshots';

const SWIFT_SOURCE = readFileSync(path.join(__dirname, '../_shared/Snapshot.swift'), 'utf8');

const VALIDATORS = {
  String: (value) => typeof value === 'string',
  Bool: (value) => typeof value === 'boolean',
  Int: Number.isInteger,
  Double: Number.isFinite,
};

/** Returns { [propertyName]: typeName } for the stored properties of a Swift struct. */
function readProperties(structName) {
  const [, body] = new RegExp(`struct ${structName}: Decodable {([^}]*)}`).exec(SWIFT_SOURCE);
  return Object.fromEntries([...body.matchAll(/let (\w+): (\S+)/g)].map((match) => match.slice(1)));
}

/** Lists the key paths at which `value` differs from the Swift type called `typeName`. */
function findMismatches(value, typeName, keyPath = 'snapshot') {
  if (value === undefined || typeName === undefined) return [keyPath];
  if (typeName in VALIDATORS) return VALIDATORS[typeName](value) ? [] : [keyPath];
  if (typeName.startsWith('[')) {
    return value.flatMap((item) => findMismatches(item, typeName.slice(1, -1), `${keyPath}[]`));
  }
  const properties = readProperties(typeName);
  return Object.keys({ ...value, ...properties }).flatMap((key) =>
    findMismatches(value[key], properties[key], `${keyPath}.${key}`),
  );
}

test('the snapshot has exactly the keys and types that Snapshot.swift decodes', async () => {
  expect(findMismatches(await createWidgetSnapshot(), 'Snapshot')).toEqual([]);
});

test('findMismatches reports a wrong type, an extra key and a missing key', () => {
  const notice = { kind: 1, title: 'Title', icon: 'lock' };

  expect(findMismatches(notice, 'SnapshotNotice', 'notice')).toEqual([
    'notice.kind',
    'notice.icon',
    'notice.message',
  ]);
});
