/** The fields of an edit that differ from the record. Forms send every field, changed or not. */
export function changedFields<Edit extends object>(
  record: Record<keyof NoInfer<Edit>, unknown>,
  edit: Edit,
): Partial<Edit> {
  const changes: Partial<Edit> = {};
  for (const field in edit) {
    if (edit[field] !== undefined && edit[field] !== record[field]) changes[field] = edit[field];
  }
  return changes;
}
