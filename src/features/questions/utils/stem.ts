export function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s*\n\s*/g, ' ').trim())
    .filter(Boolean);
}

/** The last paragraph of a stem is the question, and those before it are the case. */
export function splitStem(stem: string): { caseParagraphs: string[]; prompt: string } {
  const paragraphs = splitParagraphs(stem);
  return { caseParagraphs: paragraphs.slice(0, -1), prompt: paragraphs.at(-1) ?? '' };
}
