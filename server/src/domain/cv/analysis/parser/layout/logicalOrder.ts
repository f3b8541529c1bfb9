const RIGHT_TO_LEFT_SCRIPT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
/** Also matches a piece of combining marks alone, whatever their script. */
const RIGHT_TO_LEFT_PATTERN = /^[\p{Script=Arabic}\p{Script=Hebrew}\p{M}\s]+$/u;
const LEFT_TO_RIGHT_PATTERN = /^(?!.*[\p{Script=Arabic}\p{Script=Hebrew}]).*[\p{L}\d]/u;
const MIRRORED_BRACKETS = new Map([
  ['(', ')'],
  [')', '('],
]);

/** Reverses each sequence of pieces that match `pattern`, with the spaces between them. */
function reverseSequences(pieces: string[], pattern: RegExp): string[] {
  const orderedPieces: string[] = [];
  let insertIndex = 0;
  pieces.forEach((piece, index) => {
    const neighbours = piece === ' ' ? [pieces[index - 1], pieces[index + 1]] : [piece];
    if (neighbours.every((text = '') => pattern.test(text)))
      orderedPieces.splice(insertIndex, 0, piece);
    else insertIndex = orderedPieces.push(piece);
  });
  return orderedPieces;
}

/** `pieces` run from left to right. The script of most of their text gives the line's direction. */
export function restoreLogicalOrder(pieces: string[]): string[] {
  if (!pieces.some((piece) => RIGHT_TO_LEFT_SCRIPT_PATTERN.test(piece))) return pieces;

  const countCharacters = (pattern: RegExp): number =>
    pieces.filter((piece) => piece !== ' ' && pattern.test(piece)).join('').length;
  if (countCharacters(RIGHT_TO_LEFT_PATTERN) <= countCharacters(LEFT_TO_RIGHT_PATTERN))
    return reverseSequences(pieces, RIGHT_TO_LEFT_PATTERN);

  const mirroredPieces = pieces.toReversed().map((piece) => MIRRORED_BRACKETS.get(piece) ?? piece);
  return reverseSequences(mirroredPieces, LEFT_TO_RIGHT_PATTERN);
}
