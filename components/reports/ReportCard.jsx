import { View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { useMembership } from '../../data/membership';
import { dismissReport, upholdReport } from '../../data/reports';
import { hrefTo } from '../../data/session';
import { bylineOf } from '../../functions/domain/directory';
import { REPORT_REASONS, thingAt } from '../../functions/domain/reports';
import { plural } from '../../functions/domain/words';
import { formatAgo } from '../../utils/dates';
import { MessageButton } from '../chat/MessageButton';
import { Button, TextButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { toast } from '../ui/toast';
import { ReportedContent } from './ReportedContent';

function Complaint({ report, now }) {
    const reporter = useMembership().directory.person(report.reporterId);
    return (
        <View className="flex-row items-start gap-3">
            <IconTile name="flag-outline" tone="bad" />
            <View className="flex-1">
                <Text variant="strong">{REPORT_REASONS[report.reason]}</Text>
                {report.note !== '' && <Text variant="small">{report.note}</Text>}
                <Text variant="small" tone="soft">
                    {bylineOf(reporter)} · {formatAgo(report.createdAt, now)}
                </Text>
            </View>
            <MessageButton person={reporter} />
        </View>
    );
}

export function ReportCard({ report, now }) {
    const confirm = useConfirm();
    const thing = thingAt(report.path);
    const page = report.path.split('/', 2).join('/');

    async function takeDown() {
        const consequence = 'It is deleted for everyone. Its author is told, but not who reported it.';
        if (!(await confirm({ title: `Take down this ${thing}?`, consequence, action: 'Take down' }))) return;
        await upholdReport(report.id);
        toast.done('Taken down');
    }

    async function dismiss() {
        const consequence = `The ${thing} stays where it is, and the report is gone for all organizers.`;
        if (!(await confirm({ title: 'Dismiss this report?', consequence, action: 'Dismiss', tone: 'accent' }))) return;
        await dismissReport(report.id);
        toast.done('Report dismissed');
    }

    return (
        <Card role="article" className="gap-3">
            <View className="flex-row flex-wrap items-center gap-1.5">
                <Tag label={thing} />
                <Tag label={plural(report.all.length, 'report')} tone="bad" />
                {thing !== 'message' && (
                    <TextButton title="See it in place" href={hrefTo(page)} className="-my-2.5 ml-auto" />
                )}
            </View>
            <ReportedContent report={report} />
            {report.all.map((each) => (
                <Complaint key={each.id} report={each} now={now} />
            ))}
            <View className="flex-row flex-wrap gap-2">
                <Button title="Dismiss" look="outline" needsNetwork className="grow" onPress={dismiss} />
                <Button title="Take down" tone="bad" needsNetwork className="grow" onPress={takeDown} />
            </View>
        </Card>
    );
}
