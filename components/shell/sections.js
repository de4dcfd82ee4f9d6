import { usePathname } from 'expo-router';
import { useApprovalsBadge } from '../../data/approvals';
import { useChatBadge } from '../../data/chat';
import { useMembership } from '../../data/membership';
import { useInboxBadge } from '../../data/notifications';
import { useReportsBadge } from '../../data/reports';
import { hasRole } from '../../functions/domain/permissions';

/** Each `path` is the first part of a section's addresses. */
export const TABS = [
    { path: '', label: 'Home', icon: 'home', fill: 'bg-fill-blue' },
    { path: 'events', label: 'Events', icon: 'calendar', fill: 'bg-fill-purple' },
    { path: 'tasks', label: 'Tasks', icon: 'checkbox', fill: 'bg-fill-teal' },
    { path: 'chat', label: 'Chat', icon: 'chatbubbles', fill: 'bg-fill-amber' },
];

export const MORE = { path: 'more', label: 'More', icon: 'grid', fill: 'bg-fill-slate' };

export const INBOX = { path: 'notifications', label: 'Notifications', icon: 'notifications' };

const COMMUNITY_SECTIONS = [
    { path: 'groups', label: 'Groups', icon: 'people', tone: 'warn', detail: 'Teams, places and projects' },
    { path: 'roster', label: 'Roster', icon: 'id-card', tone: 'accent', detail: 'Everyone in the community' },
    { path: 'albums', label: 'Albums', icon: 'images', tone: 'plum', detail: 'Photos of your work together' },
    {
        path: 'approvals',
        label: 'Approvals',
        icon: 'shield-checkmark',
        tone: 'good',
        detail: 'Ask for or give a sign-off',
    },
    { path: 'structure', label: 'Org structure', icon: 'git-network', tone: 'accent', detail: 'Who leads what' },
    {
        path: 'reports',
        label: 'Reports',
        icon: 'flag',
        tone: 'bad',
        detail: 'What members have flagged',
        role: 'organizer',
    },
    {
        path: 'settings',
        label: 'Settings',
        icon: 'settings',
        tone: 'soft',
        detail: 'Privacy, permissions, approvals',
        role: 'admin',
    },
];

export function useCommunitySections() {
    const { me } = useMembership();
    return COMMUNITY_SECTIONS.filter(({ role = 'volunteer' }) => hasRole(me, role));
}

const HOMES = { post: '', event: 'events', task: 'tasks' };

/** A post belongs to Home, and a reach report to its item's section. */
export function useCurrentSection() {
    const [section = '', itemType] = usePathname().split('/').slice(3);
    if (section === 'reach') return HOMES[itemType];
    return section === 'posts' ? HOMES.post : section;
}

/** What is new in each section, by its path. */
export function useBadges() {
    return {
        notifications: useInboxBadge(),
        chat: useChatBadge(),
        approvals: useApprovalsBadge(),
        reports: useReportsBadge(),
    };
}
