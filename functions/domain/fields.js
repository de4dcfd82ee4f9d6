import { IANAZone } from 'luxon';
import * as v from 'valibot';
import { invalid } from './refusal.js';
import { formatCount } from './words.js';

const YEAR_2200 = Date.UTC(2200, 0);

export const id = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'This link is not complete.'));

export const ids = (max, things) =>
    v.pipe(
        v.array(id),
        v.maxLength(max, `Choose at most ${formatCount(max)} ${things}.`),
        v.transform((list) => [...new Set(list)]),
    );

export const text = (max) =>
    v.pipe(v.string(), v.trim(), v.maxLength(max, `Use at most ${formatCount(max)} characters.`));

export const requiredText = (max, whenEmpty) => v.pipe(text(max), v.nonEmpty(whenEmpty));

export const instant = v.pipe(
    v.number('Choose a date and time.'),
    v.integer(),
    v.minValue(0, 'Check the year.'),
    v.maxValue(YEAR_2200, 'Check the year.'),
);

const NOT_AN_ADDRESS = 'Enter an e-mail address, such as pat@example.org.';

export const email = v.pipe(
    v.string(),
    v.trim(),
    v.toLowerCase(),
    v.maxLength(254, NOT_AN_ADDRESS),
    v.rfcEmail(NOT_AN_ADDRESS),
    v.regex(/\.[^.@]{2,}$/, NOT_AN_ADDRESS),
);

export const timeZone = v.pipe(
    v.string(),
    v.check((name) => IANAZone.isValidZone(name), 'Choose a time zone.'),
);

/** Checks values against a schema: `{ output }`, or `{ errors }` with the first message for each field. */
export function check(schema, values) {
    const result = v.safeParse(schema, values, { message: 'This is missing or not valid.', abortPipeEarly: true });
    if (result.success) return { output: result.output };
    const errors = {};
    for (const issue of result.issues) errors[issue.path?.[0].key ?? 'form'] ??= issue.message;
    return { errors };
}

export function parse(schema, values) {
    const { output, errors } = check(schema, values);
    if (errors) throw invalid(...Object.entries(errors)[0]);
    return output;
}

export const wholeNumber = (min, max, message = `Enter a number from ${min} to ${formatCount(max)}.`) =>
    v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
