import { useNow } from '../../context/useNow';
import { useMembership } from '../../data/membership';
import { useReports } from '../../data/reports';
import { UnloadedScreen } from '../shell/DetailScreen';
import { TopScreen } from '../shell/TopScreen';
import { List } from '../ui/List';
import { EmptyState } from '../ui/states';
import { ReportCard } from './ReportCard';

export function ReportsScreen() {
    const { isOrganizer } = useMembership();
    const reports = useReports();
    const now = useNow();
    if (!isOrganizer) return <UnloadedScreen live={{ data: null }} thing="page" parent="" />;

    const waiting = reports.data?.length;
    return (
        <TopScreen
            section="reports"
            title="Reports"
            eyebrow={waiting ? `${waiting} to decide` : 'All clear'}
            headline="Open reports"
        >
            <List
                cards
                live={reports}
                renderItem={(report) => <ReportCard report={report} now={now} />}
                empty={
                    <EmptyState
                        icon="flag-outline"
                        tone="good"
                        title="Nothing to decide"
                        text="When a member reports a post, comment, message or photo, it waits here and you are told."
                    />
                }
            />
        </TopScreen>
    );
}
