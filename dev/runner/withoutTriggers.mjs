import { originOf } from './visitors.mjs';

export async function withoutTriggers(work) {
    const switchTriggers = (verb) =>
        fetch(`${originOf('hub')}/functions/${verb}BackgroundTriggers`, {
            method: 'PUT',
            headers: { connection: 'close' },
        });
    await switchTriggers('disable');
    const result = await work();
    await switchTriggers('enable');
    return result;
}
