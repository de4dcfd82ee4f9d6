import { useState } from 'react';
import { useMembership } from '../../data/membership';
import { deferred } from '../ui/deferred';

const ReportSheet = deferred(() => import('./screens'), 'ReportSheet');

/** "Report" for the menu of the post, comment, message or photo at `path`, and the sheet that it opens. */
export function useReport({ path, authorId }) {
    const { me } = useMembership();
    const [open, setOpen] = useState(false);
    const menuItem = { icon: 'flag-outline', title: 'Report', danger: true, onPress: () => setOpen(true) };
    return {
        menuItem: authorId === me.id ? null : menuItem,
        sheet: open && <ReportSheet path={path} authorId={authorId} onClose={() => setOpen(false)} />,
    };
}
