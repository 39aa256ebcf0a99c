import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, spacing } from '@/theme/tokens';

import { CaseText } from './CaseText';
import { OptionFeedback } from './OptionFeedback';
import type { Scenario } from '../db/scenario-queries';
import { buildCaseHistory, type Decision } from '../utils/decisions';

/** The feedback on the latest choice and what happened next. The earlier text is collapsed above it. */
export function CaseProgress({
  scenario,
  decisions,
}: {
  scenario: Scenario;
  decisions: Decision[];
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const history = buildCaseHistory(scenario.caseText, scenario.steps, decisions);
  const earlierGroups = history.slice(0, -1).filter((paragraphs) => paragraphs.length > 0);
  const latestParagraphs = history.at(-1) ?? [];
  const latestOption = decisions.at(-1)?.chosenOption;

  return (
    <>
      {earlierGroups.length > 0 && (
        <ListGroup hasIcons={false}>
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          >
            <Text variant="footnote" weight="semibold" color="primaryText">
              {decisions.length < scenario.steps.length ? 'Case so far' : 'Earlier in the case'}
            </Text>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="primaryText" />
          </Touchable>
          {isExpanded &&
            earlierGroups.map((paragraphs, index) => (
              <CaseText key={index} paragraphs={paragraphs} variant="callout" />
            ))}
        </ListGroup>
      )}
      <ListGroup hasIcons={false}>
        {latestOption && <OptionFeedback caption="You chose" option={latestOption} />}
        {latestParagraphs.length > 0 && <CaseText paragraphs={latestParagraphs} />}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
});
