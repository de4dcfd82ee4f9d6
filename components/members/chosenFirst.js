/** What is chosen already leads a picker, where it would otherwise be lost among hundreds. */
export function chosenFirst(items, ids) {
    const chosen = new Set(ids);
    return [...items.filter(({ id }) => chosen.has(id)), ...items.filter(({ id }) => !chosen.has(id))];
}
