/** Gives every item its turn even when some fail, and then reports all the failures. */
export async function runEach(items, work) {
    const failures = [];
    for (const item of items) {
        try {
            await work(item);
        } catch (error) {
            failures.push(error);
        }
    }
    if (failures.length > 0) throw new AggregateError(failures, failures.map(({ message }) => message).join('; '));
}
