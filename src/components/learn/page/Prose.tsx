import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Markdown, { AstRenderer, MarkdownIt } from 'react-native-markdown-display';
import type { ASTNode, RenderRules } from 'react-native-markdown-display';
import { linkedChapterId } from '@/book/chapterLink';
import { linkedTermId } from '@/book/glossary';
import { withoutSecondTap } from '@/components/common/secondTap';
import { BookText, faces } from './BookText';
import { useBookColors, useSurface } from './surface';
import { textLength } from './textUnits';

/** Leads to another chapter, or to a term's meaning. */
function InlineLink({ href, children }: { href: string; children: ReactNode }) {
  const { linkToChapter, linkToTerm } = useSurface();
  const { claim } = useBookColors();
  const termId = linkedTermId(href);
  const link = termId ? linkToTerm?.(termId) : linkToChapter?.(linkedChapterId(href)!);
  return (
    <Text
      testID={termId ? 'term' : 'chapter-link'}
      {...link}
      onPress={link?.onPress && withoutSecondTap(link.onPress)}
      style={[styles.link, { textDecorationColor: claim }, termId ? styles.term : { color: claim }]}
    >
      {children}
    </Text>
  );
}

function Quotation({ children }: { children: ReactNode }) {
  const borderColor = useBookColors().faint;
  return <View style={[styles.quotation, { borderColor }]}>{children}</View>;
}

const list = (node: ASTNode, items: ReactNode) => (
  <View key={node.key} role="list" style={styles.list}>
    {items}
  </View>
);

const inFace = (face: keyof typeof faces) =>
  function run(node: ASTNode, words: ReactNode) {
    return (
      <Text key={node.key} style={faces[face]}>
        {words}
      </Text>
    );
  };

const rules: RenderRules = {
  body: (_, blocks) => blocks,
  paragraph: (_, words) => words,
  heading2: (_, words) => words,
  text: (node) => node.content,
  softbreak: () => ' ',
  em: inFace('serifItalic'),
  strong: inFace('serifStrong'),
  bullet_list: list,
  ordered_list: list,
  blockquote: (node, blocks) => <Quotation key={node.key}>{blocks}</Quotation>,
  textgroup: (node, words, [parent]) =>
    parent?.type === 'heading2' ? (
      <BookText key={node.key} variant="heading" headingLevel={2} style={styles.heading}>
        {words}
      </BookText>
    ) : (
      <BookText key={node.key} variant="prose">
        {words}
      </BookText>
    ),
  list_item: (node, blocks, [parent]) => (
    <View key={node.key} role="listitem" style={styles.item}>
      <BookText variant="prose" color="muted" style={styles.bullet}>
        {parent?.type === 'ordered_list' ? `${node.index + 1}.` : '•'}
      </BookText>
      <View style={styles.itemWords}>{blocks}</View>
    </View>
  ),
  link: (node, words) => (
    <InlineLink key={node.key} href={node.attributes.href}>
      {words}
    </InlineLink>
  ),
};

// Left to itself, the library makes a parser and a style sheet for every block.
const parser = new MarkdownIt();
const renderer = new AstRenderer(rules, {});

interface ProseProps {
  markdown: string;
}

export const Prose = memo(function Prose({ markdown }: ProseProps) {
  return (
    <Markdown markdownit={parser} renderer={renderer}>
      {markdown}
    </Markdown>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: 22 },
  link: { textDecorationLine: 'underline' },
  term: { textDecorationStyle: 'dotted' },
  quotation: { gap: 14, paddingLeft: 16, borderLeftWidth: 3 },
  list: { gap: 8 },
  item: { flexDirection: 'row' },
  bullet: { minWidth: textLength(24) },
  itemWords: { flex: 1, gap: 8 },
});
