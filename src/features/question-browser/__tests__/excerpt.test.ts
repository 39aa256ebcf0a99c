import { splitSearchTerms } from '@/lib/search-text';

import { buildExcerpt, findMatchingPassage } from '../utils/excerpt';

function formatExcerpt(text: string, query: string): string {
  return buildExcerpt(text, splitSearchTerms(query), 12)
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

it.each([
  ['keeps the original characters', 'The HCO₃⁻ rose', 'hco3', 'The [HCO₃]⁻ rose'],
  ['marks every term', 'Low PaO₂, low pH', 'ph low', '[Low] PaO₂, [low] [pH]'],
  ['merges overlapping terms', 'Ventilator', 'vent tila', '[Ventila]tor'],
  ['includes a combining mark', 'V\u0307/Q\u0307 scan', 'v/q scan', '[V\u0307/Q\u0307] [scan]'],
  ['allows for a character that expands', '½ dose', 'dose', '½ [dose]'],
  ['allows for a surrogate pair', '🫁 lung', 'lung', '🫁 [lung]'],
  ['joins paragraphs', 'Case.\n\nWhy?', 'why', 'Case. [Why]?'],
  [
    'starts at a word before a late match',
    'An adult has a very low PaO₂',
    'pao2',
    '…a very low [PaO₂]',
  ],
  [
    'centers on the longest term',
    'Low output and a rising lactate',
    'low lactate',
    '…a rising [lactate]',
  ],
  [
    'keeps the start without a match',
    'An adult has a very low PaO₂',
    'heliox',
    'An adult has a very low PaO₂',
  ],
])('%s', (_name, text, query, expected) => {
  expect(formatExcerpt(text, query)).toBe(expected);
});

describe('findMatchingPassage', () => {
  const passages = [{ text: 'Treat the asthma' }, { text: 'Give heliox' }];

  it('finds the passage with a term that the stem lacks', () => {
    expect(findMatchingPassage('Severe asthma', passages, ['asthma', 'heliox'])).toEqual({
      text: 'Give heliox',
    });
  });

  it('finds none if the stem has every term', () => {
    expect(findMatchingPassage('Severe asthma', passages, ['asthma'])).toBeUndefined();
  });
});
