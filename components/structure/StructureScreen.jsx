import { useState } from 'react';
import { View } from 'react-native';
import { useIsDesk } from '../../context/useIsDesk';
import { useMembership } from '../../data/membership';
import { useStructure } from '../../data/structure';
import { TopScreen } from '../shell/TopScreen';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Page } from '../ui/Page';
import { EmptyState, Unloaded } from '../ui/states';
import { OrgChart } from './OrgChart';
import { CommunityCard } from './UnitCard';
import { UnitEditor } from './UnitEditor';
import { UnitTree } from './UnitTree';
import { useFolds } from './useFolds';

function Units({ structure, asChart, create }) {
    const foldOf = useFolds(structure);
    if (structure.top.length === 0) {
        return (
            <EmptyState
                icon="git-network-outline"
                title="No units yet"
                text="Admins set out departments or chapters here, each with its head, so that everyone knows whom to ask."
            >
                {create && <Button title="Add the first unit" onPress={create.onPress} />}
            </EmptyState>
        );
    }
    if (asChart) return <OrgChart units={structure.top} foldOf={foldOf} />;
    return (
        <View className="max-w-column">
            <CommunityCard />
            <UnitTree units={structure.top} foldOf={foldOf} />
        </View>
    );
}

export function StructureScreen() {
    const { isAdmin } = useMembership();
    const isDesk = useIsDesk();
    const live = useStructure();
    const structure = live.data;
    const [creating, setCreating] = useState(false);
    const [asList, setAsList] = useState(false);
    const create = isAdmin && structure && { label: 'New unit', onPress: () => setCreating(true) };
    const viewSwitch = isDesk && structure?.top.length > 0 && (
        <IconButton
            icon={asList ? 'git-network-outline' : 'list'}
            label={asList ? 'Show as a chart' : 'Show as a list'}
            onPress={() => setAsList(!asList)}
        />
    );
    return (
        <TopScreen
            section="structure"
            title="Org structure"
            eyebrow="Who leads what"
            headline="Org structure"
            wide
            actions={viewSwitch}
            create={create}
        >
            <Page>
                {structure ? (
                    <Units structure={structure} asChart={isDesk && !asList} create={create} />
                ) : (
                    <Unloaded live={live} />
                )}
            </Page>
            {create && creating && <UnitEditor structure={structure} onClose={() => setCreating(false)} />}
        </TopScreen>
    );
}
