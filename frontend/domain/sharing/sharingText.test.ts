import { describeLastEdit, describePresence } from './sharingText';

it.each([
  [[], 0, null],
  [[], 1, 'Someone is viewing'],
  [[], 3, '3 people are viewing'],
  [['Sam'], 0, 'Sam is here'],
  [['Sam'], 1, 'Sam and a viewer are here'],
  [['Sam', 'Kim'], 0, 'Sam and Kim are here'],
  [['Sam', 'Kim'], 2, 'Sam and 3 others are here'],
])('describes the presence of %j and %i viewers', (names, viewerCount, expected) => {
  const participants = names.map((displayName) => ({ id: displayName, displayName, isOwner: false }));
  expect(describePresence({ participants, viewerCount })).toBe(expected);
});

it.each([
  ['2026-03-10T11:59:50', 'Edited just now by Sam'],
  ['2026-03-09T12:00:00', 'Edited yesterday by Sam'],
  ['2026-01-03T12:00:00', 'Edited 3 Jan by Sam'],
])('describes an edit at %s', (updatedAt, expected) => {
  expect(describeLastEdit({ lastEditorName: 'Sam', updatedAt }, Date.parse('2026-03-10T12:00:00'))).toBe(
    expected,
  );
});
