/** The server's limit for a note or a report's comment, in code points. */
export const MAX_USER_TEXT_LENGTH = 2000;

export function countCodePoints(text: string): number {
  return [...text].length;
}

export function isUserTextTooLong(text: string): boolean {
  return countCodePoints(text) > MAX_USER_TEXT_LENGTH;
}
