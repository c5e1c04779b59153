import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import Markdown, { type RenderFunction, type RenderRules } from 'react-native-markdown-display';

import { AppText, type AppTextProps } from '@/components/ui/app-text';
import { FONT_FAMILY, SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

/** Keyed by the type of the Markdown node that contains the text. */
const TEXT_PROPS_BY_PARENT: Record<string, AppTextProps> = {
  heading2: { role: 'heading', variant: 'headline', color: 'primary' },
  th: { variant: 'label' },
  td: { variant: 'body' },
};

/** Memoized, because the library parses again and remounts every node on each render. */
export const GuideMarkdown = memo(function GuideMarkdown({
  markdown,
}: {
  markdown: string;
}): ReactElement {
  const styles = useStyles();

  const renderCell: RenderFunction = (node, children) => (
    <View key={node.key} style={styles.column}>
      {children}
    </View>
  );
  const rules: RenderRules = {
    body: (node, children) => (
      <View key={node.key} style={styles.body}>
        {children}
      </View>
    ),
    heading2: (node, children) => (
      <View key={node.key} style={styles.heading}>
        <View style={styles.headingRule} />
        {children}
      </View>
    ),
    paragraph: (node, children) => <View key={node.key}>{children}</View>,
    textgroup: (node, children, [parent]) => (
      <AppText key={node.key} variant="prose" {...(parent && TEXT_PROPS_BY_PARENT[parent.type])}>
        {children}
      </AppText>
    ),
    text: (node) => node.content,
    strong: (node, children) => (
      <Text key={node.key} style={styles.strong}>
        {children}
      </Text>
    ),
    list_item: (node, children, [list]) => (
      <View key={node.key} style={[styles.listItem, node.index > 0 && styles.laterListItem]}>
        <AppText variant="prose" color="highlight" style={[styles.listMarker, styles.strong]}>
          {list?.type === 'ordered_list' ? node.index + 1 : '•'}
        </AppText>
        <View style={styles.column}>{children}</View>
      </View>
    ),
    table: (node, children) => <View key={node.key}>{children}</View>,
    tr: (node, children, [section]) => (
      <View key={node.key} style={[styles.row, section?.type === 'thead' && styles.headerRow]}>
        {children}
      </View>
    ),
    th: renderCell,
    td: renderCell,
  };

  return <Markdown rules={rules}>{markdown}</Markdown>;
});

const useStyles = createThemedStyles((colors) => ({
  body: { gap: SPACING.lg },
  heading: { gap: SPACING.md, marginTop: SPACING.lg, marginBottom: -SPACING.xs },
  headingRule: { width: SPACING.xxl, height: SPACING.xxs, backgroundColor: colors.bestBarFront },
  strong: { fontFamily: FONT_FAMILY.serifSemiBold },
  listItem: { flexDirection: 'row' },
  laterListItem: { marginTop: SPACING.md },
  listMarker: { minWidth: SPACING.xl, paddingRight: SPACING.sm },
  row: {
    flexDirection: 'row',
    gap: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: SIZE.border,
    borderBottomColor: colors.divider,
  },
  headerRow: { alignItems: 'flex-end', borderBottomColor: colors.text },
  column: { flex: 1 },
}));
