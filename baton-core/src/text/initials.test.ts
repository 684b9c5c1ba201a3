import { expect, test } from 'vitest';
import { getInitials } from './initials';

test.each([
  ['Mara Olsen', 'MO'],
  ['  ana  maría de la cruz ', 'AC'],
  ['Cher', 'C'],
  ['Visitor 7F3A', 'V7'],
  ['e\u0301mile (Sales)', 'E\u0301S'],
  ['ßen Özil', 'SÖ'],
  ['иван петров', 'ИП'],
  ['王小明', '王'],
  ['𠮷田 花子', '𠮷花'],
  ['किरण राव', 'किरा'],
  ['🌿 Fern Field', 'FF'],
])('the initials of %j are %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test('Arabic initials do not join', () => {
  expect(getInitials('ليلى حسن')).toBe('ل\u200cح');
});

test('a name of emoji yields its first emoji intact', () => {
  expect(getInitials('👩‍👩‍👧🌿')).toBe('👩‍👩‍👧');
});

test('a blank name has no initials', () => {
  expect(getInitials('  ')).toBe('');
});
