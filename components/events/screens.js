export { EventsScreen } from './agenda/EventsScreen';
export { GroupEvents } from './agenda/GroupEvents';
export { EditEventScreen } from './editor/EditEventScreen';
export { NewEventScreen } from './editor/NewEventScreen';
export { GuestsScreen } from './guests/GuestsScreen';
export { EventScreen } from './page/EventScreen';
