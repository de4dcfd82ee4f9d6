import { useState } from 'react';
import { View } from 'react-native';
import { useMembership } from '../../data/membership';
import { TextButton } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ChoiceSheet } from '../ui/SelectField';
import { Text } from '../ui/Text';
import { NO_GROUP } from './inGroup';

const ALL_GROUPS = { value: null, label: 'All groups' };

/** Narrows a list to one of `groups`. `wider` are the choices above them; the first is the list unfiltered. */
export function GroupFilter({ groups, wider = [ALL_GROUPS], value, onChange }) {
    const membership = useMembership();
    const [open, setOpen] = useState(false);
    const options = [
        ...wider,
        ...(groups ?? membership.groups.all).map(({ id, name }) => ({ value: id, label: name })),
    ];
    if (options.length === 1) return null;
    return (
        <>
            <IconButton
                icon="funnel-outline"
                label="Filter by group"
                look={value === wider[0].value ? 'outline' : 'filled'}
                onPress={() => setOpen(true)}
            />
            {open && (
                <ChoiceSheet
                    title="Filter by group"
                    options={options}
                    value={value}
                    onChange={onChange}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
}

/** A `GroupFilter` for a list of people; `inGroup` applies it. */
export function PeopleFilter(filter) {
    const wider = [ALL_GROUPS, { value: NO_GROUP, label: 'In no group' }];
    return useMembership().groups.all.length > 0 && <GroupFilter wider={wider} {...filter} />;
}

/** Says how a list is narrowed, beside the way back to all of it. */
export function FilterCaption({ text, onClear }) {
    return (
        <View className="-my-2 flex-row items-center gap-3">
            <Text variant="smallStrong" tone="soft" className="shrink">
                {text}
            </Text>
            <TextButton title="Clear" label="Clear the filter" onPress={onClear} />
        </View>
    );
}
