import { cpSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../../scripts/expo.mjs';

/** The dev entry's folder, given a copy of public/, since Expo serves no files from outside a project. */
export function prepareDevProject() {
    const folder = path.join(ROOT, 'dev');
    cpSync(path.join(ROOT, 'public'), path.join(folder, 'public'), { recursive: true });
    return folder;
}
