import { useState } from 'react';
import { useConfirm } from '../../context/DialogContext';
import { deleteUnit } from '../../data/structure';
import { useExit } from '../shell/useExit';
import { MenuButton } from '../ui/Menu';
import { UnitEditor } from './UnitEditor';

export function UnitMenu({ structure, unit }) {
    const exit = useExit();
    const confirm = useConfirm();
    const [editing, setEditing] = useState(false);

    async function remove() {
        const parent = structure.find(unit.parentId);
        const consequence = parent
            ? `Its sub-units and people move up to ${parent.name}.`
            : 'Its sub-units move to the top. Its people stay in the community, in no unit.';
        if (!(await confirm({ title: `Delete ${unit.name}?`, consequence, action: 'Delete unit' }))) return;
        await deleteUnit(unit.id);
        exit.back('structure');
    }

    const items = [
        { icon: 'create-outline', title: 'Edit or move', onPress: () => setEditing(true) },
        { icon: 'trash-outline', title: 'Delete unit', danger: true, onPress: remove },
    ];
    return (
        <>
            <MenuButton label="Unit options" title={unit.name} items={items} />
            {editing && <UnitEditor structure={structure} unit={unit} onClose={() => setEditing(false)} />}
        </>
    );
}
