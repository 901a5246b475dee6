import { getCopyName } from './copyName';

describe('getCopyName', () => {
  it('appends the suffix', () => {
    expect(getCopyName('Maple Street')).toBe('Maple Street (copy)');
  });

  it('shortens a long name to 60 characters in all', () => {
    expect(getCopyName('a'.repeat(60))).toBe(`${'a'.repeat(53)} (copy)`);
  });

  it.each(['🏠', '👨‍👩‍👧', 'e\u0301', '🇬🇧'])('never cuts %s in half', (character) => {
    expect(getCopyName('a'.repeat(52) + character)).toBe(`${'a'.repeat(52)} (copy)`);
  });

  it('leaves one space before the suffix when the cut follows a space', () => {
    expect(getCopyName(`${'a'.repeat(52)} flat`)).toBe(`${'a'.repeat(52)} (copy)`);
  });
});
