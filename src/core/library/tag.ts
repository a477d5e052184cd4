import { z } from 'zod';
import { createEditTimesSchema } from '../storage/edits';
import { idSchema } from '../storage/paths';
import { defineTable } from '../storage/table';
import { foldCase } from './foldCase';

export const MAX_TAG_NAME_LENGTH = 24;
export const TAG_EDIT_FIELDS = ['name', 'color'] as const;

export const TAG_COLORS = {
  green: '#30a46c',
  blue: '#3e8bff',
  purple: '#8e6cef',
  pink: '#e5549f',
  red: '#e5484d',
  orange: '#f07a22',
  teal: '#12a5b4',
  grey: '#8b8d98',
} as const;

export type TagColor = (typeof TAG_COLORS)[keyof typeof TAG_COLORS];
export type TagNameProblem = 'empty' | 'tooLong' | 'duplicate';

/** Trims `name`, collapses runs of white space, and composes accents. */
export function normalizeTagName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/[\s\u200b]+/g, ' ')
    .trim();
}

/** Counts code points, so that an emoji counts once. */
export function getTagNameLength(name: string): number {
  return Array.from(normalizeTagName(name)).length;
}

/** Two names are the same tag if their keys are equal. */
export function getTagNameKey(name: string): string {
  return foldCase(normalizeTagName(name));
}

/** `otherTags` excludes the tag that is being renamed. */
export function findTagNameProblem(name: string, otherTags: readonly { name: string }[]): TagNameProblem | null {
  const length = getTagNameLength(name);
  if (length === 0) return 'empty';
  if (length > MAX_TAG_NAME_LENGTH) return 'tooLong';
  const key = getTagNameKey(name);
  return otherTags.some((tag) => getTagNameKey(tag.name) === key) ? 'duplicate' : null;
}

export const tagSchema = z.object({
  id: idSchema,
  /** The ids that this tag has in other libraries, in sort order. */
  aliasIds: z.array(idSchema),
  name: z
    .string()
    .refine((name) => findTagNameProblem(name, []) === null, `name must have 1 to ${MAX_TAG_NAME_LENGTH} characters`),
  color: z.enum(TAG_COLORS),
  createdAt: z.iso.datetime(),
  updatedAtMs: createEditTimesSchema(TAG_EDIT_FIELDS),
});

export type Tag = z.infer<typeof tagSchema>;

export const tagTable = defineTable('tag', tagSchema);

export function listTagIds({ id, aliasIds }: Tag): string[] {
  return [id, ...aliasIds];
}

/** The members of `tags` that `tagIds` names, in the order of `tags`. */
export function selectTags(tags: readonly Tag[], tagIds: readonly string[]): Tag[] {
  return tags.filter((tag) => tagIds.includes(tag.id));
}

/** The first colour that no tag has, or the next in turn when all are taken. */
export function suggestTagColor(tags: readonly Tag[]): TagColor {
  const colors = Object.values(TAG_COLORS);
  return colors.find((color) => tags.every((tag) => tag.color !== color)) ?? colors[tags.length % colors.length]!;
}
