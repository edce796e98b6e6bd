import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { Text } from '@/components/ui/Text';
import { useDevice } from '@/hooks/useDevice';
import { borderWidth, getTextStyle, radius, space, usePalette } from '@/theme';

// HTML and any link that is not https stay as plain text.
const parser = MarkdownIt({ html: false, typographer: true });
parser.validateLink = (url: string) => /^https:\/\//i.test(url);

// A remote image would tell another server who reads the guide, so its description stands in.
const RULES: RenderRules = {
  image: (node) => <Text key={node.key}>{node.content}</Text>,
};

export function GuideText({ markdown }: { markdown: string }) {
  const palette = usePalette();
  const { links } = useDevice();
  const heading = { ...getTextStyle('heading'), marginTop: space.lg, marginBottom: space.xs };
  const inset = { backgroundColor: palette.surfaceVariant, borderRadius: radius.input };
  const code = { ...inset, borderWidth: 0 };
  const styles = {
    body: { ...getTextStyle('body'), color: palette.text },
    heading1: { ...heading, ...getTextStyle('title') },
    heading2: heading,
    heading3: { ...heading, ...getTextStyle('rowTitle') },
    paragraph: { marginTop: space.xs, marginBottom: space.xs },
    // Each weight of the font is its own family.
    strong: { fontFamily: heading.fontFamily, fontWeight: 'normal' as const },
    list_item: { marginVertical: space.xxs },
    bullet_list_icon: { color: palette.accent, marginLeft: space.xs },
    ordered_list_icon: { color: palette.accent, marginLeft: space.xs },
    link: { color: palette.accent },
    hr: { backgroundColor: palette.divider, height: borderWidth.thin },
    blockquote: { ...inset, borderLeftWidth: 0, marginLeft: 0, paddingHorizontal: space.md },
    code_inline: code,
    code_block: code,
    fence: code,
  };

  function openLink(url: string) {
    void links.openUrl(url);
    // True would make the library open it a second time.
    return false;
  }

  return (
    <Markdown markdownit={parser} rules={RULES} style={styles} onLinkPress={openLink}>
      {markdown}
    </Markdown>
  );
}
