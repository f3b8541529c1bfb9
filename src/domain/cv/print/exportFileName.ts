// File systems allow 255 bytes, and a character takes at most four.
const MAX_NAME_CHARACTER_COUNT = 50;

/** Recruiters see this name, so it comes from the candidate's name and not the version's. */
export function getExportFileName(candidateName: string): string {
  const nameCharacters = [...candidateName.normalize('NFC').replace(/['’]/g, '')];
  const name = nameCharacters.slice(0, MAX_NAME_CHARACTER_COUNT).join('');
  const words = name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[...words, 'CV'].join('-')}.pdf`;
}
