import { Platform, Text, View } from 'react-native';
import MarkdownDisplay, { MarkdownIt } from 'react-native-markdown-display';
import { usePalette } from '../../context/ThemeContext';
import { isSafeLink } from '../../utils/links';
import { WebLink } from './WebLink';

// What people write stays text: no "(c)" turned into "©", no fetched images, no indented lines taken for code.
const parser = MarkdownIt({ typographer: false, linkify: true }).disable(['image', 'code', 'lheading', 'reference']);
parser.validateLink = isSafeLink;

const RULES = {
    link: (node, children, parents, styles) => (
        <WebLink key={node.key} url={node.attributes.href} style={styles.link}>
            {children}
        </WebLink>
    ),
    // The library would count on from the first number, and turn "12. März, 19. März" into the 12th and the 13th.
    list_item: (node, children, parents, styles) => (
        <View key={node.key} className="flex-row">
            <Text style={styles.listMark}>{node.sourceInfo ? node.sourceInfo + node.markup : '•'}</Text>
            <View className="flex-1">{children}</View>
        </View>
    ),
    textgroup: (node, children, parents, styles) => (
        <Text key={node.key} selectable style={styles.textgroup}>
            {children}
        </Text>
    ),
};

const size = (pixels) => (Platform.OS === 'web' ? `${pixels / 16}rem` : pixels);

function stylesFor(colors) {
    const plain = {
        color: colors.ink,
        fontFamily: 'SpaceGrotesk_400Regular',
        fontSize: size(16),
        lineHeight: size(23),
    };
    const bold = { fontFamily: 'SpaceGrotesk_700Bold', fontWeight: 'normal' };
    const heading = { ...bold, fontSize: size(18), lineHeight: size(25) };
    const code = { backgroundColor: colors.well, borderWidth: 0, borderRadius: 8 };
    return {
        body: { ...plain, gap: 8 },
        listMark: { ...plain, marginHorizontal: 10 },
        paragraph: { marginTop: 0, marginBottom: 0 },
        textgroup: { width: '100%' },
        strong: bold,
        // Space Grotesk has no italic, and only browsers slant a font that has none.
        em: Platform.select({ ios: { fontFamily: 'System' }, android: { fontFamily: 'sans-serif' } }),
        ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
        link: { color: colors.accent },
        blockquote: { backgroundColor: 'transparent', borderColor: colors.line, marginLeft: 0, paddingLeft: 12 },
        code_inline: { ...code, padding: 2 },
        fence: code,
        hr: { backgroundColor: colors.line },
        table: { borderColor: colors.line },
        tr: { borderColor: colors.line },
    };
}

export function RichText({ text }) {
    const styles = stylesFor(usePalette());
    return (
        <MarkdownDisplay markdownit={parser} rules={RULES} style={styles}>
            {text}
        </MarkdownDisplay>
    );
}
