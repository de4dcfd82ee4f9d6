import { connection } from '../../../data/connection';
import { hrefTo } from '../../../data/session';
import { saveCalendarFile } from '../../../utils/calendarFile';
import { copyText } from '../../ui/toast';
import { describeDays, describeHours } from '../wording';

const linkTo = (event) => connection.webUrl + hrefTo(`events/${event.id}`);

export const addToCalendar = (event) => saveCalendarFile(event, linkTo(event));

const invitationText = (event) =>
    [event.title, `${describeDays(event)}, ${describeHours(event)}`, event.location, `Can you come? ${linkTo(event)}`]
        .filter(Boolean)
        .join('\n');

export const sharingItems = (event) => [
    {
        icon: 'link-outline',
        title: 'Copy link',
        detail: 'It opens for people who are invited',
        onPress: () => copyText(linkTo(event), 'Link'),
    },
    {
        icon: 'copy-outline',
        title: 'Copy invitation',
        detail: 'A ready text for a mail or a message',
        onPress: () => copyText(invitationText(event), 'Invitation'),
    },
    { icon: 'calendar-outline', title: 'Add to calendar', onPress: () => addToCalendar(event) },
];
