/**
 * Maps texts that differ only in case or Unicode form to one string, in any script. The conversion to upper case
 * unifies ß with ss and ς with σ. The last step removes the dot that the lower case of Turkish İ leaves behind.
 */
export function foldCase(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .replace(/I\u0307/g, 'I');
}
