import { readFileSync } from 'node:fs';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json'));

const describe = ({ collectionGroup, queryScope, fields }) =>
    `${collectionGroup} (${queryScope}): ${fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`).join(', ')}`;

const singleFieldIndexes = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: kept }) =>
    kept.map(({ queryScope, ...mode }) => ({ collectionGroup, queryScope, fields: [{ fieldPath, ...mode }] })),
);
const declared = new Set([...indexes, ...singleFieldIndexes].map(describe));

/** Firestore indexes each field of a collection by itself, unless an override says otherwise. */
const isAutomatic = ({ collectionGroup, queryScope, fields }) =>
    queryScope === 'COLLECTION' &&
    fields.length === 1 &&
    !fieldOverrides.some(
        (override) => override.collectionGroup === collectionGroup && override.fieldPath === fields[0].fieldPath,
    );

async function indexesUsedIn(projectId) {
    const project = `projects/${projectId}`;
    const response = await fetch(
        `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
    );
    if (!response.ok) throw new Error(`The emulator did not report its indexes: ${await response.text()}`);
    const { reports = [] } = await response.json();
    return reports.map(({ index: { name, queryScope, fields } }) => ({
        collectionGroup: name.split('/').at(-3),
        queryScope,
        fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    }));
}

/** The emulator runs any query, but Firestore refuses those that have no index. */
export async function requireIndexes(projectIds) {
    const used = (await Promise.all(projectIds.map(indexesUsedIn))).flat();
    const needed = used.filter((index) => index.fields.length > 0 && !isAutomatic(index)).map(describe);
    const missing = [...new Set(needed)].filter((index) => !declared.has(index));
    if (missing.length > 0) throw new Error(`firestore.indexes.json lacks:\n${missing.sort().join('\n')}`);
}
