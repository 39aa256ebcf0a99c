import { useWindowDimensions } from 'react-native';

import { Text } from '@/components/ui/Text';
import { QuestionSummaryRow } from '@/features/questions/components/QuestionSummaryRow';
import { defineStyles } from '@/theme/theme';
import { MAX_CONTENT_WIDTH, type TextVariant } from '@/theme/tokens';

import type { SearchResult } from '../db/search-questions';
import { buildExcerpt, findMatchingPassage } from '../utils/excerpt';

const SOURCE_LABELS = { data: 'Data', option: 'Option' };
/** The window width that one character of a row's line needs, with its share of the margins. */
const WIDTH_PER_CHARACTER = 10;

interface SearchResultRowProps {
  result: SearchResult;
  terms: string[];
  isNoteVisible: boolean;
}

export function SearchResultRow({ result, terms, isNoteVisible }: SearchResultRowProps) {
  const styles = useThemedStyles();
  const { width, fontScale } = useWindowDimensions();
  const lineLength = Math.min(width, MAX_CONTENT_WIDTH) / fontScale / WIDTH_PER_CHARACTER;

  function renderExcerpt(text: string, contextLength: number, variant: TextVariant) {
    return buildExcerpt(text, terms, Math.floor(contextLength)).map((segment, index) =>
      segment.isMatch ? (
        <Text
          key={index}
          variant={variant}
          weight="bold"
          color={result.isLocked ? 'textMuted' : 'primaryText'}
          style={!result.isLocked && styles.match}
        >
          {segment.text}
        </Text>
      ) : (
        segment.text
      ),
    );
  }

  function buildDetail() {
    const passage = findMatchingPassage(result.stem, result.passages, terms);
    if (!passage) return isNoteVisible ? { text: `Note: ${result.noteText}` } : undefined;

    const prefix = `${SOURCE_LABELS[passage.source]}: `;
    return {
      text: prefix + passage.text,
      excerpt: [prefix, ...renderExcerpt(passage.text, lineLength / 2, 'footnote')],
    };
  }

  return (
    <QuestionSummaryRow
      summary={result}
      excerpt={terms.length > 0 ? renderExcerpt(result.stem, lineLength, 'callout') : undefined}
      detail={buildDetail()}
    />
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  match: { backgroundColor: colors.primarySoft },
}));
