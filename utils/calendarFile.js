import { randomUUID } from 'expo-crypto';
import { wallClockOf } from '../functions/domain/wallClock';
import { saveFile } from './saveFile';

/** Saves an event as .ics. A later file has the same UID and a higher sequence, so calendars update their entry. */
export async function saveCalendarFile(event, url) {
    // ical-generator asks for this global, which Hermes lacks.
    globalThis.crypto ??= { randomUUID };
    const { default: ical } = await import('ical-generator');
    const moment = (instant) => new Date(event.allDay ? wallClockOf(instant, event.timeZone).date : instant);
    const calendar = ical({ prodId: { company: 'Goodturn', product: 'Goodturn' }, method: 'PUBLISH' });
    calendar.createEvent({
        id: `${event.id}@goodturn`,
        sequence: event.revision,
        status: event.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
        summary: event.title,
        description: event.details || null,
        location: event.location || null,
        allDay: event.allDay,
        start: moment(event.startsAt),
        end: moment(event.endsAt),
        url,
    });
    await saveFile({ title: event.title, extension: 'ics', mimeType: 'text/calendar', text: calendar.toString() });
}
