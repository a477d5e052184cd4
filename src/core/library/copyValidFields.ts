import { z } from 'zod';
import { RECORDING_EDIT_FIELDS, recordingSchema, type Recording } from './recording';

/** Copies each field of `damagedRow` that is valid by itself, such as the note and the tags. */
export function copyValidFields(row: Recording, damagedRow: unknown, ignoredFields: readonly string[] = []): Recording {
  const validFields = Object.entries(z.looseObject({}).catch({}).parse(damagedRow)).filter(
    ([field, value]) => !ignoredFields.includes(field) && recordingSchema.safeParse({ ...row, [field]: value }).success,
  );
  const mergedRow = recordingSchema.parse({ ...row, ...Object.fromEntries(validFields) });
  // With its `updatedAtMs`, a field that is blank only because it was damaged would overwrite an export's value.
  for (const editField of RECORDING_EDIT_FIELDS) {
    if (!validFields.some(([field]) => field === editField)) delete mergedRow.updatedAtMs[editField];
  }
  return mergedRow;
}
