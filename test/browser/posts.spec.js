import { range } from 'es-toolkit';
import { commentBy, postBy } from '../../dev/sample/posts.mjs';
import { MINUTE } from '../../functions/domain/time.js';
import { expect, test } from '../support/browser.js';
import { addPhotos, expectKeptFiles, failUploads } from '../support/photos.js';

const postsOf = (visitor) => visitor.role('article');
const postOf = (visitor, hasText) => postsOf(visitor).filter({ hasText });
const openMenu = (visitor, text) => postOf(visitor, text).getByRole('button', { name: 'Post options' }).click();

async function scrollTo(post, step = 700) {
    const { mouse } = post.page();
    await mouse.move(200, 400);
    while ((await post.count()) === 0) {
        await mouse.wheel(0, step);
        await post
            .page()
            .evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestIdleCallback(drawn))));
    }
}

async function comment(visitor, text) {
    await visitor.field('Add a comment').fill(text);
    await visitor.press('Send');
}

test('a post is formatted, kept as a draft, published, discussed, edited and deleted', async ({
    world,
    onPhone,
    atDesk,
}) => {
    const [vera, omar] = await Promise.all([onPhone(world.vera, world.href()), atDesk(world.omar, world.href())]);
    await vera.sees('No posts yet');
    await omar.link('New post').click();
    await omar.press('Post to 5 people');
    await omar.sees('Write something first.');
    await omar.field('Your post').fill('x'.repeat(5001));
    await omar.sees('5,001 / 5,000');
    await omar.sees('Use at most 5,000 characters.');

    await omar.field('Your post').fill('Bring ');
    await omar.press('Bold');
    await omar.page.keyboard.type('boots');
    await omar.press('List');
    await omar.press(/^Share with/);
    await omar.role('checkbox', /^Saturday Crew/).click();
    await omar.press('Done · 2 people');
    await omar.page.reload();
    await expect(omar.field('Your post')).toHaveValue('- Bring **boots**');
    await omar.checkAccess();
    await omar.press('Preview');
    await expect(omar.text('boots')).toHaveCSS('font-family', /Bold/);
    await omar.press('Post to 2 people');
    await omar.sees('Your post is on its way');

    await expect(postOf(vera, 'Bring boots')).toContainText(/Omar Haddad.*Saturday Crew/);
    await vera.link('Notifications, 1 new').click();
    await vera.link(/^Omar Haddad posted in Saturday Crew/).click();
    await comment(vera, 'Which size?');
    await comment(vera, 'Never mind');
    await omar.link('2 comments').click();
    await omar.sees('Never mind');
    await vera.press(/^Comment options: Never mind/);
    await vera.press('Delete comment');
    await vera.sees('Delete this comment?');
    await vera.confirm('Delete comment');
    await omar.seesNo('Never mind');
    await Promise.all([vera.checkAccess(), omar.checkAccess()]);

    await omar.press('Post options');
    await omar.link('Edit post').click();
    await omar.field('Your post').fill('Bring waders');
    await omar.checkAccess();
    await omar.press('Save');
    await expect(postOf(vera, 'Bring waders')).toContainText('Edited');

    // The editor must not stay on the saved copy of a post that was changed from another device.
    await omar.hasSaved('Bring waders');
    const page = omar.page.url();
    const [{ id }] = await world.readAll('posts');
    await omar.page.goto('/manifest.json');
    await world.write(`posts/${id}`, { body: 'Bring tall waders' });
    await omar.page.goto(world.href(`posts/${id}/edit`));
    await expect(omar.field('Your post')).toHaveValue('Bring tall waders');
    await omar.page.goto(page);

    await omar.press('Post options');
    await omar.press('Delete post');
    await omar.sees('Delete this post?');
    await omar.confirm('Delete post');
    await omar.sees('No posts yet');
    await vera.sees('This post isn’t available');
});

test('a group’s wall: a volunteer posts, an organizer pins and takes down, a former member is marked', async ({
    world,
    onPhone,
    atDesk,
}) => {
    const crewWall = world.href(`groups/${world.crew}`);
    const [vera, omar] = await Promise.all([atDesk(world.vera, crewWall), onPhone(world.omar, crewWall)]);
    await world.write('posts/hours', postBy(world.ada, { body: 'New opening hours' }));
    await world.write('posts/gate', postBy(world.viktor, { body: 'Use the north gate', groupIds: [world.crew] }));
    await world.write(
        'posts/gate/comments/code',
        commentBy(world.viktor, { parentId: 'gate', body: 'The code is 1234' }),
    );
    await vera.sees('Use the north gate');
    await vera.link('Write a post').click();
    await vera.field('Your post').fill('I have two seats');
    await expect(vera.button('Add poll')).toHaveCount(0);
    await vera.press('Post to 2 people');
    await expect(postsOf(omar)).toContainText(['two seats', 'north gate']);

    await openMenu(omar, 'north gate');
    await omar.press('Pin to the top');
    await vera.link('Home').click();
    await expect(postsOf(vera)).toContainText([/Pinned.*north gate/, 'two seats', 'opening hours']);
    await vera.checkAccess();
    await vera.choose('Saturday Crew');
    await expect(postsOf(vera)).toHaveCount(2);

    await world.as(world.ada, 'removeMember', { userId: world.viktor.id });
    await expect(postOf(vera, 'north gate')).toContainText('Viktor Åberg (Former member)');
    await omar.link('1 comment').click();
    await omar.sees(/^Viktor Åberg \(Former member\) · /);
    await omar.press(/^Comment options/);
    await omar.press('Take down');
    await omar.sees('Take down this comment?');
    await omar.confirm('Take down');
    await omar.sees(/^No comments yet/);
    await omar.press('Post options');
    await omar.press('Take down');
    await omar.sees('Take down this post?');
    await omar.confirm('Take down');
    await expect(postsOf(vera)).toHaveText([/two seats/]);
});

test('the wall pages, keeps the reader’s place, and counts what was on screen as seen', async ({ world, onPhone }) => {
    const start = Date.now();
    const publish = (id, body, at) =>
        world.write(`posts/${id}`, postBy(world.viktor, { body, groupIds: [world.crew], at }));
    await Promise.all(range(30).map((age) => publish(`old${age}`, `Note ${age}.`, start - (age + 1) * MINUTE)));
    const vera = await onPhone(world.vera, world.href());
    await expect.poll(() => world.read('reach/post_old0')).not.toBeNull();
    expect(await world.read('reach/post_old6')).toBeNull();

    const note = postOf(vera, 'Note 24.');
    await scrollTo(note);
    await world.write('posts/old24', { commentCount: 2 });
    await note.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await expect.poll(() => world.read('reach/post_old24')).not.toBeNull();
    const top = async () => (await note.boundingBox()).y;
    const place = await top();

    await publish('fresh', 'Just in');
    await expect(vera.button('1 new post')).toBeVisible();
    await expect.poll(top).toBeCloseTo(place, -1);
    await note.getByRole('link', { name: '2 comments' }).click();
    await vera.press('Back');
    await expect.poll(top).toBeCloseTo(place, -1);

    await vera.press('1 new post');
    await expect(postOf(vera, 'Just in')).toBeInViewport();
    await expect(vera.button('1 new post')).toHaveCount(0);
});

test('posts far behind the reader rest, and are current again on the way back', async ({ world, onPhone }) => {
    const start = Date.now();
    const noteOf = (age) =>
        postBy(world.viktor, { body: `Note ${age}.`, groupIds: [world.crew], at: start - age * MINUTE });
    await Promise.all(range(110).map((age) => world.write(`posts/old${age}`, noteOf(age))));
    const vera = await onPhone(world.vera, world.href());
    await vera.sees('Note 0.');
    await scrollTo(postOf(vera, 'Note 105.'));
    await world.write('posts/old25', { body: 'Note 25. Changed' });
    await scrollTo(postOf(vera, 'Note 25.'), -700);
    await vera.sees('Note 25. Changed');
});

test('whatever people write in posts and comments stays text, inside the screen', async ({ world, onPhone }) => {
    const lines = [
        '<script>alert(1)</script>',
        '<img src=x onerror=alert(1)>',
        '[tap](javascript:alert(1))',
        'مرحبا بكم في يوم التنظيف',
        'We are a 501(c)(3) 👩🏽‍🌾🦆',
    ];
    await world.write('posts/word', postBy(world.omar, { body: 'W'.repeat(5000) }));
    await world.write('posts/odd', postBy(world.omar, { body: [...lines, 'https://example.org/map'].join('\n') }));
    const vera = await onPhone(world.vera, world.href('posts/odd'));
    for (const line of lines) {
        await comment(vera, line);
        await expect(vera.text(line)).toHaveCount(2);
    }
    await expect(vera.text(lines.at(-1)).last()).toBeInViewport();
    await expect(vera.link('https://example.org/map')).toHaveAttribute('rel', /noopener/);
    await expect(vera.role('main').locator('script, img[src=x], [href^=javascript]')).toHaveCount(0);

    const rightEdgeOf = (text) =>
        vera.text(text).evaluate((element) => {
            const letters = document.createRange();
            letters.selectNodeContents(element);
            return letters.getBoundingClientRect().right;
        });
    const { width } = vera.page.viewportSize();
    await vera.page.goto(world.href());
    expect(await rightEdgeOf(/^W+ …$/)).toBeLessThan(width);
    await vera.link('Read more').click();
    await comment(vera, 'M'.repeat(4000));
    expect(await rightEdgeOf('W'.repeat(5000))).toBeLessThan(width);
    expect(await rightEdgeOf('M'.repeat(4000))).toBeLessThan(width);
});

test('a post whose photo will not upload can be given up', async ({ world, atDesk }) => {
    const omar = await atDesk(world.omar, world.href('posts/new'));
    await failUploads(omar);
    await addPhotos(omar);
    await expect(omar.button('Remove photo 1')).toBeVisible();
    await omar.press('Post to 5 people');
    await openMenu(omar, 'Sending');
    await omar.press('Delete post');
    await omar.sees(/^Nobody has seen it yet/);
    await omar.confirm('Delete post');
    await omar.sees('No posts yet');
    await expectKeptFiles(omar, 0);
});

test('a list keeps the numbers that were typed', async ({ world, onPhone }) => {
    await world.write('posts/dates', postBy(world.omar, { body: '12. März\n19. März\n\n- Boots' }));
    const vera = await onPhone(world.vera, world.href());
    await expect(postsOf(vera)).toContainText('12.März19.März•Boots');
});
