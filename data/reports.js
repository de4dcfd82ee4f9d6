import { ask } from './ask';
import { useMembership } from './membership';
import { removeFiles } from './photos';
import { inCommunity } from './session';
import { usePages } from './sync/usePages';

const PAGE_SIZE = 20;

/** For organizers: the reports that wait for a decision, newest first. */
export function useReports() {
    const { isOrganizer } = useMembership();
    return usePages(
        isOrganizer && { path: inCommunity('reports'), orderBy: [['createdAt', 'desc']], limit: PAGE_SIZE },
    );
}

export const useReportsBadge = () => useReports().data?.length ?? 0;

export const fileReport = (input) => ask('fileReport', input);

export const dismissReport = (reportId) => ask('dismissReport', { reportId });

export async function upholdReport(reportId) {
    const { storageKeys } = await ask('upholdReport', { reportId });
    await removeFiles(storageKeys);
}
