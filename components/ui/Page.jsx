import { createContext, use } from 'react';
import { ScrollView, View } from 'react-native';

/** How the screen or sheet around it frames scrolling content: what leads it, its column, and the space below. */
export const PageContext = createContext({ masthead: null, column: 'px-4', bottomSpace: 16 });

export function Column({ className = '', ...props }) {
    return <View className={`mx-auto w-full ${use(PageContext).column} ${className}`} {...props} />;
}

/** The scrolling body of a screen that is not a long list. */
export function Page({ children, ...props }) {
    const { masthead, bottomSpace } = use(PageContext);
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: bottomSpace }}
            {...props}
        >
            <Column className="gap-4 pt-2">
                {masthead}
                {children}
            </Column>
        </ScrollView>
    );
}
