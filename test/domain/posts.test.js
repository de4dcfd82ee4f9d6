import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVERYONE, NOBODY } from '../../functions/domain/audience.js';
import { check } from '../../functions/domain/fields.js';
import { isClosed, percentFor, resultsOf, tallyOf } from '../../functions/domain/polls.js';
import { newPostSchema, openingOf, summaryOf } from '../../functions/domain/posts.js';

const NOW = Date.UTC(2027, 3, 14);
const poll = { question: 'Where?', options: ['Island', 'Weir'], multiChoice: false, anonymous: false, closesAt: null };
const checked = (values) =>
    check(newPostSchema(NOW), { body: '', photos: [], audience: EVERYONE, hasPoll: false, ...poll, ...values });

test('a post needs words, a photo or a poll, and someone to read it', () => {
    assert.deepEqual(checked({ body: ' \n' }).errors, { body: 'Write something first.' });
    assert.deepEqual(checked({ body: 'x'.repeat(5001) }).errors, { body: 'Use at most 5,000 characters.' });
    assert.deepEqual(checked({ body: 'Hi', audience: NOBODY }).errors, { audience: 'Choose who this is for.' });
    assert.deepEqual(checked({ photos: Array(11).fill({}) }).errors, { photos: 'Add at most 10 photos.' });
    assert.equal(checked({ photos: [{}] }).output.poll, null);
    assert.deepEqual(checked({ hasPoll: true }).output.poll, poll);
});

test('a poll has two to ten different options and closes in the future', () => {
    const withPoll = (values) => checked({ hasPoll: true, ...values });
    assert.deepEqual(withPoll({ options: [' A ', '', 'B'] }).output.poll.options, ['A', 'B']);
    assert.match(withPoll({ options: ['A', ' '] }).errors.options, /at least 2/);
    assert.match(withPoll({ options: [...'abcdefghijk'] }).errors.options, /at most 10/);
    assert.match(withPoll({ options: ['Yes', 'yes'] }).errors.options, /the same/);
    assert.match(withPoll({ closesAt: NOW }).errors.closesAt, /still to come/);
    assert.match(withPoll({ closesAt: NaN }).errors.closesAt, /Choose a date/);
});

test('a poll is closed from its closing time on', () => {
    assert.deepEqual(
        [null, NOW + 1, NOW].map((closesAt) => isClosed({ closesAt }, NOW)),
        [false, false, true],
    );
});

test('my ballot counts once in open results, whether or not the server has counted it', () => {
    const tally = tallyOf(poll, [
        [1, [0]],
        [2, [0, 1]],
    ]);
    assert.deepEqual(resultsOf(poll, tally, [1, [0]]).counts, [2, 1]);
    assert.deepEqual(resultsOf(poll, tally, [1, [1]]).counts, [1, 2]);
    assert.equal(percentFor(1, resultsOf(poll, tally, [3, [1]])), 67);
    assert.equal(percentFor(0, resultsOf(poll, null, null)), 0);
});

test('an anonymous tally holds counts alone', () => {
    assert.deepEqual(tallyOf({ ...poll, anonymous: true }, [[7, [1]]]), { voters: 1, counts: [0, 1], ballots: null });
});

test('a summary is one line without markdown', () => {
    const summary = (fields) => summaryOf({ body: '', photos: [], poll: null, ...fields });
    assert.equal(
        summary({ body: '## News\n- **412 kg** _out_, see [the map](https://example.org)' }),
        'News 412 kg out, see the map',
    );
    assert.equal(
        summary({ body: 'Write to pat_lee_2@example.org, 2 * 3 * 4' }),
        'Write to pat_lee_2@example.org, 2 * 3 * 4',
    );
    assert.equal(summary({ body: 'Hello', poll }), 'Where?');
    assert.equal(summary({ photos: [{}, {}] }), '2 photos');
});

test('a wall shows a long post’s opening, and cuts no link or emoji', () => {
    assert.equal(openingOf('Short.\nSweet.'), 'Short.\nSweet.');
    assert.equal(openingOf('line\n'.repeat(50)), `${'line\n'.repeat(9)}line …`);
    assert.match(openingOf('One more sentence. '.repeat(50)), /sentence\. …$/);
    assert.equal(openingOf(`See https://example.org/${'x'.repeat(600)}`), 'See …');
    assert.equal(openingOf(`a${'🦆'.repeat(600)}`), `a${'🦆'.repeat(479)} …`);
});
