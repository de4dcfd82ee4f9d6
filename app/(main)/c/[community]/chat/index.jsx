import { SectionStart } from '../../../../../components/shell/panes';

export default function ChatRoute() {
    return <SectionStart section="chat" />;
}
