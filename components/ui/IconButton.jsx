import { Platform } from 'react-native';
import { Badge, withBadge } from './Badge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LOOKS = {
    outline: { box: 'border border-line bg-card', ink: 'ink' },
    filled: { box: 'bg-fill-blue', ink: 'white' },
    bare: { box: '', ink: 'soft' },
    glass: { box: 'bg-black/60', ink: 'white' },
};

// react-native-web passes no `title` on.
const withTooltip = (label) => Platform.select({ web: (element) => element?.setAttribute('title', label) });

export function IconButton({ icon, label, badge, look = 'outline', className = '', ...props }) {
    const { box, ink } = LOOKS[look];
    return (
        <Touchable
            ref={withTooltip(label)}
            label={withBadge(label, badge)}
            style={props.disabled && { opacity: 0.4 }}
            className={`h-[44px] w-[44px] items-center justify-center rounded-2xl ${box} ${className}`}
            {...props}
        >
            <Icon name={icon} tone={ink} />
            <Badge count={badge} className="absolute -right-1.5 -top-1.5" />
        </Touchable>
    );
}
