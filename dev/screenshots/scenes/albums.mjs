import { choose, follow, inTurn, press } from '../steps.mjs';

const openAlbum = follow('Mill Bridge cleanup');

export const scenes = [
    { name: 'albums', at: 'albums' },
    { name: 'album', at: 'albums', act: openAlbum },
    { name: 'album-viewer', at: 'albums', act: inTurn(openAlbum, press(/^Photo 4,/)) },
    { name: 'album-editor', at: 'albums', act: press('New album') },
    { name: 'albums-group', at: 'groups', act: inTurn(follow('Saturday Crew'), choose('Albums')) },
];
