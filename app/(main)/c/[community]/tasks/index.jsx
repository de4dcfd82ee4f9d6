import { SectionStart } from '../../../../../components/shell/panes';

export default function TasksRoute() {
    return <SectionStart section="tasks" />;
}
