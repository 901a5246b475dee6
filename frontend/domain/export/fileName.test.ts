import { createFileName } from './fileName';

it.each(['Mum’s "new" <flat>', 'شقة العائلة', 'Home 🏠', '50% [draft] #2?'])('keeps %s as typed', (name) => {
  expect(createFileName(name, 'pdf')).toBe(`${name}.pdf`);
});

it('never gives a path or a hidden file', () => {
  expect(createFileName('../3/4\\5', 'png')).toBe('-.-3-4-5.png');
});

it('shortens a name to what a file system holds, between characters', () => {
  expect(createFileName('🏠'.repeat(70), 'pdf')).toBe(`${'🏠'.repeat(60)}.pdf`);
});
