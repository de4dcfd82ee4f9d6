import { groupBy } from 'es-toolkit/array';
import { ask } from './ask';
import { useMembership } from './membership';
import { removeFiles } from './photos';
import { inCommunity } from './session';
import { usePages } from './sync/usePages';

const PAGE_SIZE = 20;

/** For organizers: what waits for a decision. Each row is the newest report of one thing, with `all` of its reports. */
export function useReports() {
    const { isOrganizer, me } = useMembership();
    const pages = usePages(
        isOrganizer && {
            path: inCommunity('reports'),
            where: [['authorId', '!=', me.id]],
            orderBy: [['createdAt', 'desc']],
            limit: PAGE_SIZE,
        },
    );
    const byThing = pages.data && Object.values(groupBy(pages.data, (report) => report.path));
    return { ...pages, data: byThing?.map((all) => ({ ...all[0], all })) };
}

export const useReportsBadge = () => useReports().data?.length ?? 0;

export const fileReport = (input) => ask('fileReport', input);

export const dismissReport = (reportId) => ask('dismissReport', { reportId });

export async function upholdReport(reportId) {
    const { storageKeys } = await ask('upholdReport', { reportId });
    await removeFiles(storageKeys);
}
