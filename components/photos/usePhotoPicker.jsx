import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { keepPhoto } from '../../data/media/intake';
import { isLibraryDenied, pickPictures } from '../../utils/pickPictures';
import { MenuSheet } from '../ui/Menu';
import { attempt, toast } from '../ui/toast';
import { AccessSheet, SOURCES } from './AccessSheet';

/**
 * The way from a press to `onAdd(photos)`, for at most `room` photos. `pick` starts it, `sheet` has to be rendered, and
 * `preparing` counts the files that `keep` has yet to work through. `take(files)` joins it with files chosen elsewhere.
 * `onPreparing` is told whether photos are on their way to `onAdd`, so that nothing is sent without them.
 */
export function usePhotoPicker({ room, keep = keepPhoto, onAdd, onPreparing }) {
    const [choosing, setChoosing] = useState(false);
    const [denied, setDenied] = useState(null);
    const [preparing, setPreparing] = useState(0);
    // The form goes on changing while photos are prepared.
    const add = useRef(onAdd);
    useEffect(() => {
        add.current = onAdd;
    });

    async function take(files) {
        if (files.length > room) toast.problem(`There was room for ${room} of the ${files.length} that you chose.`);
        const fitting = files.slice(0, room);
        const kept = [];
        onPreparing?.(true);
        for (const [index, file] of fitting.entries()) {
            setPreparing(fitting.length - index);
            await attempt(async () => kept.push(await keep(file)));
        }
        setPreparing(0);
        onPreparing?.(false);
        if (kept.length > 0) await add.current?.(kept);
    }

    const pickFrom = (source) =>
        attempt(async () => {
            const files = await pickPictures(source, room);
            return files ? take(files) : setDenied(source);
        });

    async function pick() {
        // A browser's own chooser offers the camera where there is one.
        if (Platform.OS === 'web') pickFrom('library');
        else if (await isLibraryDenied()) setDenied('library');
        else setChoosing(true);
    }

    const items = [
        { ...SOURCES.camera, onPress: () => pickFrom('camera') },
        { ...SOURCES.library, onPress: () => pickFrom('library') },
    ];
    const sheet = (
        <>
            {choosing && <MenuSheet title="Add photo" items={items} onClose={() => setChoosing(false)} />}
            {denied && <AccessSheet source={denied} onChoose={pickFrom} onClose={() => setDenied(null)} />}
        </>
    );
    return { pick, take, preparing, sheet };
}
