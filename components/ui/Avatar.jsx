import { Text, View } from 'react-native';
import { Picture } from './Picture';

const FILLS = ['bg-fill-blue', 'bg-fill-teal', 'bg-fill-amber', 'bg-fill-purple'];

function fillOf({ id, status }) {
    if (status === 'removed') return 'bg-fill-slate';
    return FILLS[[...id].reduce((sum, character) => sum + character.charCodeAt(0), 0) % FILLS.length];
}

function initialsOf(name, count) {
    const letters = (name.match(/[\p{L}\p{N}]\S*/gu) ?? [name]).map((word) => [...word][0]);
    return (count > 1 && letters.length > 1 ? letters[0] + letters.at(-1) : (letters[0] ?? '')).toUpperCase();
}

function Monogram({ name, size, className, children }) {
    return (
        <View
            aria-hidden
            className={`items-center justify-center overflow-hidden ${className}`}
            style={{ width: size, height: size }}
        >
            <Text
                allowFontScaling={false}
                className="font-grotesk-bold text-white"
                style={{ fontSize: Math.max(11, size * 0.36) }}
            >
                {initialsOf(name, size < 32 ? 1 : 2)}
            </Text>
            {children}
        </View>
    );
}

/** A person of the directory. Their name always stands beside it, so readers of the screen skip it. */
export function Avatar({ person, size = 40 }) {
    return (
        <Monogram name={person.name} size={size} className={`rounded-full ${fillOf(person)}`}>
            {person.photoKey && <Picture key={person.id} storageKey={person.photoKey} />}
        </Monogram>
    );
}

export function AvatarStack({ people, max = 3 }) {
    if (people.length === 0) return null;
    return (
        <View className="flex-row pl-1">
            {people.slice(0, max).map((person) => (
                <View key={person.id} className="-ml-1.5 rounded-full border-2 border-card">
                    <Avatar person={person} size={27} />
                </View>
            ))}
        </View>
    );
}

export function CommunityMark({ name, size = 38 }) {
    return <Monogram name={name} size={size} className="rounded-[14px] bg-fill-blue" />;
}
