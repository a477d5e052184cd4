import { applyEdit } from './edits';

const ROW = { note: 'Owl', tagIds: ['a'], updatedAtMs: { note: 500 } };

test('stamps only the edited field', () => {
  expect(applyEdit(ROW, { tagIds: [] }, 900)).toEqual({ ...ROW, tagIds: [], updatedAtMs: { note: 500, tagIds: 900 } });
});

test('does not stamp a field whose value is unchanged', () => {
  expect(applyEdit(ROW, { note: 'Owl', tagIds: ['a'] }, 900)).toEqual(ROW);
});

test('stamps an edit later than the previous one after the clock was set back', () => {
  expect(applyEdit(ROW, { note: 'Fox' }, 100).updatedAtMs.note).toBe(501);
});
