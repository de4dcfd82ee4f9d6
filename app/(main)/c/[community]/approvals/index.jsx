import { SectionStart } from '../../../../../components/shell/panes';

export default function ApprovalsRoute() {
    return <SectionStart section="approvals" />;
}
