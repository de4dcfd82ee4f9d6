const numbers = new Intl.NumberFormat('en');

export const formatCount = (count) => numbers.format(count);

export const plural = (count, one, many = `${one}s`) => `${formatCount(count)} ${count === 1 ? one : many}`;

export const countPeople = (count) => plural(count, 'person', 'people');

export const listOf = (words) =>
    words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : (words[0] ?? '');

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** One line of at most `length` characters, never cut inside an emoji's code point. */
export function excerpt(text, length = 140) {
    const characters = [...text.replace(/\s+/g, ' ').trim()];
    return characters.length > length ? `${characters.slice(0, length - 1).join('')}…` : characters.join('');
}

// Unicode does not decompose these into a letter and an accent.
const PLAIN_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', '’': "'" };

/** Text as a search compares it: no case, no accents. */
export const fold = (text) =>
    text
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[øłđðıßæœ’]/g, (letter) => PLAIN_LETTERS[letter]);

/** The items whose folded text holds every word of the query. */
export function search(items, query, foldedTextOf) {
    const words = fold(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return items;
    return items.filter((item) => words.every((word) => foldedTextOf(item).includes(word)));
}
