import { List } from '../ui/List';
import { EmptyState } from '../ui/states';

/** Home's create action, or null for someone who may post nowhere. */
export const useComposeAction = () => null;

/** The posts addressed to me, or those of one `group`, below a page's `header`. */
export function Wall({ header }) {
    return (
        <List
            data={[]}
            header={header}
            empty={
                <EmptyState
                    icon="megaphone-outline"
                    title="No posts yet"
                    text="News for the whole community will show here."
                />
            }
        />
    );
}
