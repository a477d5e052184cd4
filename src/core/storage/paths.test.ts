import { getExtension, getIdFromPath, idSchema } from './paths';

test('the id ends at the first dot of the file name', () => {
  expect(getIdFromPath('pending/a1.camera.mov')).toBe('a1');
});

test('the extension follows the last dot and is lowercase', () => {
  expect(getExtension('pending/a1.camera.MOV')).toBe('mov');
});

test('a UUID is a valid id', () => {
  expect(idSchema.safeParse('3f2b8c1e-9d4a-4f6b-8a7c-0e1d2c3b4a59').success).toBe(true);
});

test.each(['', '..', 'a/b', 'a\\b', 'a:b', 'a\n', 'a'.repeat(65)])('%j is not a valid id', (id) => {
  expect(idSchema.safeParse(id).success).toBe(false);
});
