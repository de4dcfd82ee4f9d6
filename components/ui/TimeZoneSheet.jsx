import { rawTimeZones } from '@vvo/tzdb';
import { useState } from 'react';
import { zoneCity } from '../../functions/domain/wallClock';
import { fold, search } from '../../functions/domain/words';
import { Icon } from './Icon';
import { List } from './List';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { NoMatches } from './states';
import { SearchBox } from './TextField';

const UTC = {
    name: 'UTC',
    group: ['UTC', 'Etc/UTC'],
    countryName: 'Worldwide',
    alternativeName: 'Universal Time',
    mainCities: [],
};

const ZONES = [...rawTimeZones, UTC].map(({ name, group, countryName, alternativeName, mainCities }) => ({
    id: name,
    aliases: group,
    detail: `${countryName} · ${alternativeName}`,
    words: fold([...group.map(zoneCity), countryName, alternativeName, ...mainCities].join(' ')),
}));

export function TimeZoneSheet({ value, onChange, onClose }) {
    const [query, setQuery] = useState('');
    const chosen = ZONES.find((zone) => zone.id === value) ?? ZONES.find((zone) => zone.aliases.includes(value));
    const zones = chosen ? [chosen, ...ZONES.filter((zone) => zone !== chosen)] : ZONES;

    function choose(zone) {
        onChange(zone.id);
        onClose();
    }

    return (
        <Sheet title="Time zone" onClose={onClose} holdsList>
            <List
                data={search(zones, query, (zone) => zone.words)}
                header={<SearchBox label="Search by city or country" value={query} onChange={setQuery} />}
                empty={<NoMatches />}
                renderItem={(zone) => (
                    <Row
                        title={zoneCity(zone.id)}
                        detail={zone.detail}
                        chevron={false}
                        trailing={zone === chosen && <Icon name="checkmark-circle" tone="accent" size={24} />}
                        onPress={() => choose(zone)}
                    />
                )}
            />
        </Sheet>
    );
}
