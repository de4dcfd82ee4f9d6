import { Text as NativeText } from 'react-native';
import { textScale } from './textScale';
import { TONES } from './tones';

// Sizes are in rem, so that they follow a browser's text size as they follow a phone's.
const VARIANTS = {
    display: 'font-grotesk-bold text-[34px] leading-[40px] tracking-[-1.5px] uppercase',
    title: 'font-grotesk-bold text-[28px] leading-[34px] tracking-[-0.5px] web:text-[calc(0.5rem+20px)] web:leading-tight',
    figure: 'font-grotesk-bold text-[1.5rem] leading-[1.75rem] tracking-[-0.5px]',
    heading: 'font-grotesk-bold text-[1.125rem] leading-[1.5rem]',
    strong: 'font-grotesk-bold text-[0.9375rem] leading-[1.3125rem]',
    body: 'font-grotesk text-[1rem] leading-[1.4375rem]',
    small: 'font-grotesk text-[0.8125rem] leading-[1.1875rem]',
    smallStrong: 'font-grotesk-bold text-[0.8125rem] leading-[1.1875rem]',
    button: 'font-grotesk-bold text-[0.8125rem] leading-[1.125rem] tracking-[0.5px] uppercase',
    label: 'font-grotesk-bold text-[0.6875rem] leading-[1rem] tracking-[1.5px] uppercase',
    tag: 'font-grotesk-bold text-[0.6875rem] leading-[1rem] tracking-[0.6px] uppercase',
    nameTag: 'font-grotesk-bold text-[0.75rem] leading-[1rem]',
};

// These are large already, and at twice the size a word would not fit a phone's width.
const MOST_GROWTH = { display: 1, title: 1.3 };

/** All text. `level` makes it a heading. A limit of several lines grows with the text, unless it stands `inBar`. */
export function Text({
    variant = 'body',
    tone = 'ink',
    level,
    numberOfLines,
    inBar = false,
    className = '',
    ...props
}) {
    const heading = level && { role: 'heading', 'aria-level': level };
    return (
        <NativeText
            className={`min-w-0 ${VARIANTS[variant]} ${TONES[tone].text} ${className}`}
            maxFontSizeMultiplier={MOST_GROWTH[variant]}
            numberOfLines={numberOfLines > 1 && !inBar ? Math.ceil(numberOfLines * textScale()) : numberOfLines}
            {...heading}
            {...props}
        />
    );
}
