import { z } from 'zod';
import { idSchema } from '../storage/paths';
import { defineTable } from '../storage/table';

/**
 * A tombstone has the id of a recording that the user deleted, and exists until its files are gone. It keeps
 * `reconcileLibrary` from giving those files a new row after a process kill.
 */
export const tombstoneTable = defineTable('tombstone', z.object({ id: idSchema }));

/** Has the `listTagIds` of each tag that the user deleted, so that a merge with an older export does not restore it. */
export const tagTombstoneTable = defineTable('tagTombstone', z.object({ id: idSchema }));
