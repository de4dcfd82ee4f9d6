/** Runs in the page. Names each control or text that sticks out of the screen or of its box, or breaks inside a word. */
function findMisfits() {
    const shows = (element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
    const scrollsSideways = (element) =>
        Boolean(element) && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

    function sticksOut(element) {
        const { left, right } = element.getBoundingClientRect();
        return (left < -1 || right > window.innerWidth + 1) && !scrollsSideways(element);
    }

    const overflows = (element) =>
        element.scrollWidth > element.clientWidth + 1 && getComputedStyle(element).textOverflow !== 'ellipsis';

    function breaksAWord({ firstChild: text }) {
        const words = text?.data?.matchAll(/(?<!\S)\p{L}{2,14}(?![^\s.,?])/gu) ?? [];
        return [...words].some(({ index, 0: word }) => {
            const range = new Range();
            range.setStart(text, index);
            range.setEnd(text, index + word.length);
            return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        });
    }

    const all = (selector) => [...document.querySelectorAll(selector)].filter(shows);
    const misfits = [
        ...all('a, button, input, textarea, [aria-checked]').filter(sticksOut),
        ...all('[dir=auto]:not(input, textarea)').filter(
            (text) => sticksOut(text) || overflows(text) || breaksAWord(text),
        ),
    ];
    return misfits.map((element) => element.ariaLabel ?? element.textContent);
}

export const misfitsOf = ({ page }) => page.evaluate(findMisfits);

/** Changes the browser's own setting, which the app reads as it starts. */
export async function doubleTextSize({ page }) {
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}
