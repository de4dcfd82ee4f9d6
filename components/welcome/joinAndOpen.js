import { router } from 'expo-router';
import { joinCommunity } from '../../data/communities';
import { hrefIn } from '../../data/session';

export async function joinAndOpen({ code }) {
    const { communityId } = await joinCommunity(code);
    router.replace(hrefIn(communityId));
}
