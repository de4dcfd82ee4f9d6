import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { headcountOf, openStructure, placementObjection, UNIT_LIMITS } from '../../functions/domain/structure.js';

const unit = (id, parentId = null) => ({ id, name: id, parentId });

test('units read from the top down and by name, and count everyone below them', () => {
    const people = ['board', 'zoo', 'vans', 'vans', null].map((orgUnitId) => ({ orgUnitId }));
    const { all } = openStructure(
        [unit('zoo', 'board'), unit('vans', 'Écoles'), unit('Écoles', 'board'), unit('board')],
        people,
    );
    assert.deepEqual(
        all.map((each) => `${each.name} ${headcountOf(each)}`),
        ['board 4', 'Écoles 2', 'vans 2', 'zoo 1'],
    );
});

test('a branch cannot be placed where its lowest unit would be too deep', () => {
    const line = [...'abcdefg'].map((id, index, ids) => unit(id, ids[index - 1]));
    const structure = openStructure([...line, unit('x'), unit('y', 'x')]);
    assert.equal(placementObjection(structure, 'x', 'f'), null);
    assert.equal(placementObjection(structure, undefined, 'g'), null);
    assert.match(placementObjection(structure, 'x', 'g'), /at most 8 levels/);
});

test('no run of allowed moves cuts a unit off from the top', () => {
    const ids = [...'abcdefghij'];
    const move = fc.tuple(fc.constantFrom(...ids), fc.constantFrom(...ids, null, 'gone'));
    fc.assert(
        fc.property(fc.array(move, { minLength: 40 }), (moves) => {
            const units = new Map(ids.map((id) => [id, unit(id)]));
            const structure = () => openStructure([...units.values()]);
            for (const [id, parentId] of moves) {
                if (!placementObjection(structure(), id, parentId)) units.set(id, unit(id, parentId));
            }
            assert.equal(structure().all.length, ids.length);
            assert.ok(structure().all.every(({ above }) => above.length < UNIT_LIMITS.levels));
        }),
    );
});
