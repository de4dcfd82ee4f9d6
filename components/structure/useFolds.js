import { useState } from 'react';

const UNFOLDED_UP_TO = 30;

/** `foldOf(unit)` gives `{ isOpen, onToggle }`. A large structure starts with only its top two levels showing. */
export function useFolds(structure) {
    const [choices, setChoices] = useState({});
    return (unit) => {
        const isOpen = choices[unit.id] ?? (structure.all.length <= UNFOLDED_UP_TO || unit.parentId === null);
        return { isOpen, onToggle: () => setChoices({ ...choices, [unit.id]: !isOpen }) };
    };
}
