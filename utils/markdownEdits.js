// Each edit takes a text and its `{ start, end }` selection, and returns both as they are afterwards.

function replacing(text, from, to, [before, selected, after]) {
    const start = from + before.length;
    return {
        text: text.slice(0, from) + before + selected + after + text.slice(to),
        selection: { start, end: start + selected.length },
    };
}

/** Markdown ignores a mark that stands beside a space, and a double click often selects one. */
function withoutOuterSpace(text, { start, end }) {
    const selected = text.slice(start, end);
    const from = end - selected.trimStart().length;
    return { start: from, end: from + selected.trim().length };
}

export const togglingMark = (mark, sample) => (text, selection) => {
    const { start, end } = withoutOuterSpace(text, selection);
    const words = text.slice(start, end);
    return text.endsWith(mark, start) && text.startsWith(mark, end)
        ? replacing(text, start - mark.length, end + mark.length, ['', words, ''])
        : replacing(text, start, end, [mark, words || sample, mark]);
};

export const togglingPrefix = (prefix) => (text, selection) => {
    const from = text.slice(0, selection.start).lastIndexOf('\n') + 1;
    const to = `${text}\n`.indexOf('\n', Math.max(selection.start, selection.end - 1));
    const lines = text.slice(from, to).split('\n');
    const isOn = lines.every((line) => line.startsWith(prefix));
    const bare = lines.map((line) => (line.startsWith(prefix) ? line.slice(prefix.length) : line));
    return replacing(text, from, to, [bare.map((line) => (isOn ? line : prefix + line)).join('\n'), '', '']);
};

export function addingLink(text, selection) {
    const { start, end } = withoutOuterSpace(text, selection);
    return replacing(text, start, end, [`[${text.slice(start, end) || 'link'}](`, 'https://', ')']);
}
