/** Each tone's classes, written out so that Tailwind finds them. A tone's name is also its key in the palette. */
export const TONES = {
    ink: { text: 'text-ink', tint: 'bg-well', edge: 'border-line', fill: 'bg-fill-slate' },
    soft: { text: 'text-soft', tint: 'bg-soft/10', edge: 'border-soft/25', fill: 'bg-fill-slate' },
    accent: { text: 'text-accent', tint: 'bg-accent/10', edge: 'border-accent/30', fill: 'bg-fill-blue' },
    good: { text: 'text-good', tint: 'bg-good/10', edge: 'border-good/30', fill: 'bg-fill-green' },
    warn: { text: 'text-warn', tint: 'bg-warn/10', edge: 'border-warn/30', fill: 'bg-fill-amber' },
    bad: { text: 'text-bad', tint: 'bg-bad/10', edge: 'border-bad/30', fill: 'bg-fill-red' },
    plum: { text: 'text-plum', tint: 'bg-plum/10', edge: 'border-plum/30', fill: 'bg-fill-purple' },
    white: { text: 'text-white', tint: 'bg-white/15', edge: 'border-white/30', fill: 'bg-black/60' },
};
