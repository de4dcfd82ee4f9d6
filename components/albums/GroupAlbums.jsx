import { deferred } from '../ui/deferred';
import { Page } from '../ui/Page';

const HeaderOnly = ({ header }) => <Page>{header}</Page>;

export const GroupAlbums = deferred(() => import('./screens'), 'AlbumsTab', HeaderOnly);
