import { useEffect } from 'react';
import { create } from 'zustand';

const loaders = [];

/**
 * A component whose code is not part of the first download. Unlike `React.lazy` it never suspends, which would hold
 * a screen back for 300 ms even when its code has already arrived.
 */
export function deferred(importModule, name, Placeholder = () => null) {
    const useModule = create(() => ({ Component: null, error: null }));
    const load = () => importModule().then((module) => useModule.setState({ Component: module[name], error: null }));
    loaders.push(load);

    return function Deferred(props) {
        const { Component, error } = useModule();
        useEffect(() => {
            if (!Component) load().catch((cause) => useModule.setState({ error: cause }));
            // The error boundary unmounts this, and its Retry must find a clean slate.
            return () => useModule.setState({ error: null });
        }, [Component]);
        if (error) throw error;
        return Component ? <Component {...props} /> : <Placeholder {...props} />;
    };
}

/** Fetches all deferred code in the background, so that it is there when the connection is not. */
export async function loadDeferred() {
    for (const load of loaders) await load().catch(() => {});
}
