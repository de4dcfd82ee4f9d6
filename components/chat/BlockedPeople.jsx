import { useBlocks } from '../../data/blocks';
import { useMembership } from '../../data/membership';
import { PersonRow } from '../members/PersonRow';
import { TextButton } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { Section } from '../ui/Section';

/** The members of this community whom I have blocked, if there are any. */
export function BlockedPeople() {
    const { directory } = useMembership();
    const { blockedIds, setBlocked } = useBlocks();
    const people = blockedIds.map(directory.person).filter((person) => person.status === 'active');
    if (people.length === 0) return null;
    return (
        <Section title="Blocked people">
            <RowCard>
                {people.map((person, index) => (
                    <PersonRow
                        key={person.id}
                        person={person}
                        detail="Can’t send you direct messages"
                        divided={index > 0}
                        aside={
                            <TextButton
                                title="Unblock"
                                label={`Unblock ${person.name}`}
                                onPress={() => setBlocked(person.id, false)}
                            />
                        }
                    />
                ))}
            </RowCard>
        </Section>
    );
}
