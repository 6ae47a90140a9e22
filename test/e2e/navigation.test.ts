import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { blockScratchWrites, setUpUsers } from './flows';
import { LAKE, SMALL } from './photos';

const open = setUpUsers();

async function openFilledProtectForm(t: TestContext) {
  const { app, user } = await open(t);
  await user.pick('protect', LAKE);
  await user.type('Owner text', 'Studio A');
  return { app, user };
}

test('a double tap starts one job, and Back, Forward and a reload never repeat it', async t => {
  const { app, user } = await open(t);
  await user.pick('clean', await SMALL);
  await user.control('button', 'Clean').dblclick({ delay: 30 });
  await user.see('Your clean copy is ready');
  await app.page.goBack();
  await user.see('1 record');
  await app.page.goForward();
  await user.see('Your clean copy is ready');
  await app.reload();
  await user.see('Your clean copy is ready');
  await user.back();
  await user.see('1 record');
  assert.equal((await user.entries()).length, 1);
});

test('Cancel returns to the form and leaves no record', async t => {
  const { app, user } = await openFilledProtectForm(t);
  const scratchWrites = await blockScratchWrites(app);
  await user.tap('Run');
  await scratchWrites.waitUntilBlocked();
  await user.tap('Cancel');
  await scratchWrites.unblock();
  await user.control('button', 'Run').waitFor();
  assert.equal(await user.control('textbox', 'Owner text').inputValue(), 'Studio A');
  assert.deepEqual(await user.entries(), []);
});

test('Back, then Keep editing, keeps the typed text', async t => {
  const { user } = await openFilledProtectForm(t);
  await user.back();
  await user.tap('Keep editing');
  assert.equal(await user.control('textbox', 'Owner text').inputValue(), 'Studio A');
});

test('Back, then Discard, deletes the private copy', async t => {
  const { user } = await openFilledProtectForm(t);
  await user.back();
  await user.tap('Discard');
  await user.see('No protected images yet');
  await user.untilNoPrivateCopy();
});

test('a job interrupted by a reload becomes a failed record that can be deleted', async t => {
  const { app, user } = await openFilledProtectForm(t);
  const scratchWrites = await blockScratchWrites(app);
  await user.tap('Run');
  await scratchWrites.waitUntilBlocked();
  await app.reload();
  await user.see('No photo chosen');
  assert.deepEqual(await app.files.list('work'), []);

  await user.tap('Go to Home');
  await user.see('0 records');
  await user.tap('Archive', 'tab');
  await user.row('Failed').click();
  await user.see('The app closed during this job');
  await user.tap('Delete');
  await user.see('Delete this record?');
  await user.tap('Delete');
  await user.see('Your archive is empty');
});

test('every stale link has a way on', async t => {
  const { app, user } = await open(t);
  for (const path of [
    '/protect',
    '/verify?job=1',
    '/verdict',
    '/result/1',
    '/record/..%2Fx',
    '/nowhere'
  ]) {
    await app.goto(path);
    await user.back();
    await user.see('No protected images yet');
  }
  await app.goto('/settings/about');
  await user.back();
  await user.see('Default owner text');

  await app.goto('/review?job=1');
  await user.tap('Choose a photo');
  await app.choose(LAKE, () => user.tap('Files'));
  await user.see('Holds a location');
  await user.back();
  await user.see('No protected images yet');
  assert.deepEqual(await user.entries(), []);
});
