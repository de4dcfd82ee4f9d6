import { View } from 'react-native';
import { useNow } from '../../../context/useNow';
import { timesOf } from '../../../functions/domain/eventPlan';
import { LIMITS } from '../../../functions/domain/limits';
import { zoneCity } from '../../../functions/domain/wallClock';
import { dotted } from '../../../functions/domain/words';
import { deviceZone } from '../../../utils/dates';
import { AudienceField } from '../../members/AudienceField';
import { DateTimeField } from '../../ui/DateTimeField';
import { DraftNotice } from '../../ui/DraftNotice';
import { MarkdownField } from '../../ui/MarkdownField';
import { Page } from '../../ui/Page';
import { TextField } from '../../ui/TextField';
import { EventOptions } from './EventOptions';
import { LocationField } from './LocationField';
import { PASSED, withStart } from './planValues';

/** The fields of `planSchema`: first what every event needs, then the rest folded into rows. */
export function EventForm({ form, invitePlaceholder, canRepeat, belowLocation }) {
    const { values } = form;
    const now = useNow();
    const startHint = dotted(
        values.timeZone !== deviceZone() && `${zoneCity(values.timeZone)} time`,
        timesOf(values).startsAt < now && PASSED,
    );
    return (
        <Page>
            <DraftNotice form={form} />
            <TextField label="Title" placeholder="What’s happening?" limit={LIMITS.title} {...form.field('title')} />
            <View className="flex-row flex-wrap gap-x-6 gap-y-4">
                <View className="shrink grow basis-80">
                    <DateTimeField
                        label="Starts"
                        dateOnly={values.allDay}
                        hint={startHint}
                        {...form.field('start')}
                        onChange={(start) => form.set(withStart(values, start))}
                    />
                </View>
                <View className="shrink grow basis-80">
                    <DateTimeField label="Ends" dateOnly={values.allDay} {...form.field('end')} />
                </View>
            </View>
            <LocationField now={now} {...form.field('location')} />
            {belowLocation}
            <AudienceField label="Invite" placeholder={invitePlaceholder} {...form.field('audience')} />
            <MarkdownField
                label="Details"
                placeholder="What to bring, where to meet"
                lines={2}
                limit={LIMITS.longText}
                {...form.field('details')}
            />
            <EventOptions form={form} now={now} canRepeat={canRepeat} />
        </Page>
    );
}
