import { SectionStart } from '../../../../../components/shell/panes';

export default function EventsRoute() {
    return <SectionStart section="events" />;
}
