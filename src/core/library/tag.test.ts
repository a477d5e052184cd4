import { createTag } from '../../../test/fakes/factories';
import { findTagNameProblem, suggestTagColor, TAG_COLORS } from './tag';

describe('findTagNameProblem', () => {
  test.each([
    ['', 'empty'],
    [' \t\u3000\u200b', 'empty'],
    ['a', null],
    [` ${'a'.repeat(24)} `, null],
    ['🦊'.repeat(24), null],
    ['a'.repeat(25), 'tooLong'],
  ])('the problem of %j is %s', (name, expectedProblem) => {
    expect(findTagNameProblem(name, [])).toBe(expectedProblem);
  });

  test.each([
    ['Back garden', ' back   GARDEN '],
    ['Сад', 'сАД'],
    ['Κήπος', 'ΚΉΠΟΣ'],
    ['Straße', 'STRASSE'],
    ['İzmir', 'izmir'],
    ['kapı', 'KAPI'],
    ['Caf\u00e9', 'cafe\u0301'],
    ['ネコ', 'ﾈｺ'],
  ])('%s and %s are the same name', (existingName, name) => {
    expect(findTagNameProblem(name, [{ name: existingName }])).toBe('duplicate');
  });

  test('an accent makes a different name', () => {
    expect(findTagNameProblem('Bär', [{ name: 'Bar' }])).toBeNull();
  });
});

describe('suggestTagColor', () => {
  test('returns the first unused colour', () => {
    const tags = [createTag({ color: TAG_COLORS.green }), createTag({ color: TAG_COLORS.purple })];

    expect(suggestTagColor(tags)).toBe(TAG_COLORS.blue);
  });

  test('starts again when all are used', () => {
    const tags = Object.values(TAG_COLORS).map((color) => createTag({ color }));

    expect(suggestTagColor(tags)).toBe(TAG_COLORS.green);
  });
});
