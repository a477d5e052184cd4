import { z } from 'zod';
import { idSchema } from '../storage/paths';
import { defineTable } from '../storage/table';

/**
 * A tombstone has the id of a recording that the user deleted, and exists until its files are gone. It keeps
 * `reconcileLibrary` from giving those files a new row after a process kill.
 */
export const tombstoneTable = defineTable('tombstone', z.object({ id: idSchema }));
