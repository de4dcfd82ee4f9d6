import { Component } from 'react';
import { Button } from './Button';
import { EmptyState } from './states';

/** Keeps a failure to render inside the part that failed. It shows `fallback`, or a way to try again. */
export class Boundary extends Component {
    state = { failed: false };

    static getDerivedStateFromError() {
        return { failed: true };
    }

    render() {
        if (!this.state.failed) return this.props.children;
        return (
            this.props.fallback ?? (
                <EmptyState
                    icon="alert-circle-outline"
                    tone="bad"
                    title="Something went wrong"
                    text="Nothing was lost. Check your connection and try again."
                >
                    <Button title="Retry" onPress={() => this.setState({ failed: false })} />
                </EmptyState>
            )
        );
    }
}
