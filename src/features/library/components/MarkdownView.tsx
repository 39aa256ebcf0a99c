import Markdown, {
  type ASTNode,
  MarkdownIt,
  type RenderRules,
} from 'react-native-markdown-display';

import { Text } from '@/components/ui/Text';
import { insertNoBreakSpaces } from '@/lib/format';
import { defineStyles } from '@/theme/theme';
import { radii, spacing, textVariants } from '@/theme/tokens';

import { MarkdownTable } from './MarkdownTable';

// The typographer would turn "(c)" into "©". The library's code styles have no dark theme.
const parser = MarkdownIt({ typographer: false }).disable(['code', 'fence', 'backticks']);

function extractText(node: ASTNode): string {
  return node.type === 'text' ? node.content : node.children.map(extractText).join('');
}

function extractRows(table: ASTNode): string[][] {
  return table.children
    .flatMap((section) => section.children)
    .map((row) => row.children.map(extractText));
}

const RULES: RenderRules = {
  text: (node) => insertNoBreakSpaces(node.content),
  softbreak: () => ' ',
  textgroup: (node, children, [parent]) =>
    parent?.type.startsWith('heading') ? (
      <Text key={node.key} role="heading" variant="heading">
        {children}
      </Text>
    ) : (
      <Text key={node.key}>{children}</Text>
    ),
  table: (node) => <MarkdownTable key={node.key} rows={extractRows(node)} />,
  // A card works offline and contacts no other host.
  image: () => null,
  link: (_node, children) => children,
  blocklink: (_node, children) => children,
};

export function MarkdownView({ source }: { source: string }) {
  const styles = useThemedStyles();

  return (
    <Markdown markdownit={parser} rules={RULES} style={styles} mergeStyle={false}>
      {source}
    </Markdown>
  );
}

const useThemedStyles = defineStyles(({ colors }) => {
  const heading = { marginTop: spacing.md };
  const list = { gap: spacing.sm };
  const listMarker = { ...textVariants.body, minWidth: spacing.lg, color: colors.primaryText };

  return {
    body: { gap: spacing.md },
    paragraph: {},
    heading1: heading,
    heading2: heading,
    heading3: heading,
    strong: { fontWeight: '600' },
    bullet_list: list,
    ordered_list: list,
    list_item: { flexDirection: 'row', gap: 6 },
    bullet_list_icon: { ...listMarker, textAlign: 'center' },
    ordered_list_icon: { ...listMarker, fontWeight: '600', fontVariant: ['tabular-nums'] },
    blockquote: {
      gap: spacing.sm,
      marginTop: spacing.xs,
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.primarySoft,
    },
    hr: { height: 1, backgroundColor: colors.border },
  };
});
