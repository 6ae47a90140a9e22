import { readFile } from 'node:fs/promises';
import { blockScratchWrites, type User } from './flows';
import { AUTUMN, doctored, generated, LAKE, NOT_A_PHOTO, TRANSPARENT, TURNED } from './photos';
import type { App } from './support';

export interface Visit {
  app: App;
  user: User;
  /** Called with each screen and state on show. */
  stop(name: string): Promise<unknown>;
}

const LONG_NAME = 'IMG_20260814_183355_final_export_for_the_autumn_catalogue_v3_(copy).heic';
const LONG_OWNER = 'Studio A, photographie de paysage et d’architecture de montagne';

async function emptyApp({ app, user, stop }: Visit) {
  const { words } = user;
  await user.see(words.home.empty);
  await stop('home-empty');
  for (const [name, path, text] of [
    ['archive-empty', '/archive', words.archive.empty],
    ['stale-job', '/review?job=gone', words.importing.nothing],
    ['stale-record', '/record/gone', words.problems['record-missing'].title],
    ['not-found', '/nowhere', words.common.lost]
  ]) {
    await app.goto(path);
    await user.see(text);
    await stop(name);
  }
  await user.tap(words.common.goHome);
}

async function cleaning({ app, user, stop }: Visit) {
  const { words } = user;
  await user.start('clean');
  await stop('import');
  await app.setSwitch('deny-read');
  await user.tap(words.importing.library);
  await user.see(words.importing.denied);
  await stop('import-denied');
  await app.setSwitch('deny-read', false);
  await app.choose(NOT_A_PHOTO, () => user.tap(words.importing.files));
  await user.see(words.problems['not-a-photo'].title);
  await stop('import-refused');
  await app.choose({ name: LONG_NAME, bytes: await readFile(AUTUMN) }, () =>
    user.tap(words.importing.files)
  );
  await user.see(words.review.location.found.badge);
  await stop('review');
  await user.tap(words.review.clean(1));
  await user.see(words.result.cleaned);
  await stop('result');
  await app.setSwitch('deny-write');
  await user.tap(words.result.save);
  await user.see(words.result.denied);
  await stop('result-denied');
  await app.setSwitch('deny-write', false);
  await user.back();
}

async function protecting({ app, user, stop }: Visit) {
  const { words } = user;
  await user.pick('protect', LAKE);
  await user.tap(words.protect.run(1));
  await user.toggle(words.protect.strip);
  await user.tap(words.protect.formats.jpeg, 'radio');
  await stop('protect-warnings');
  await user.toggle(words.protect.strip);
  await user.tap(words.protect.formats.png, 'radio');
  await user.type(words.protect.owner, LONG_OWNER);
  await user.type(
    words.protect.note,
    'Licensed for the spring brochure only.\n湖の写真 <b>2026</b>'
  );
  await stop('protect');
  await user.back();
  await stop('protect-discard');
  await user.tap(words.common.keepEditing);
  const scratchWrites = await blockScratchWrites(app);
  await user.tap(words.protect.run(1));
  await scratchWrites.waitUntilBlocked();
  await stop('protect-running');
  await scratchWrites.unblock();
  const output = await user.share();
  await user.tap(words.result.openRecord);
  await user.tap(words.record.reverify);
  await user.see(words.report.checks.intact);
  await stop('record');
  await user.tap(words.exporting.title);
  await user.toggle(words.exporting.withDeviceCode);
  await stop('export');
  await user.tap(words.common.close);
  for (const [name, action] of [
    ['note', words.record.editNote],
    ['delete', words.common.delete]
  ]) {
    await user.tap(action);
    await stop(name);
    await user.tap(words.common.close);
  }
  await user.tap(words.common.details, 'tab');
  await stop('record-details');
  await user.back();
  return output;
}

async function verifying({ user, stop }: Visit, output: { name: string; bytes: Buffer }) {
  const { checks } = user.words.report;
  for (const [name, file, outcome] of [
    ['verify-exact', output, checks.exact],
    ['verify-modified', await doctored(output.bytes), checks.watermark_modified],
    ['verify-original', LAKE, checks.none],
    ['verify-none', TURNED, checks.none],
    ['verify-refused', NOT_A_PHOTO, user.words.problems['not-a-photo'].title]
  ] as const) {
    await user.pick('verify', file);
    await user.see(outcome);
    await stop(name);
    await user.back();
  }
}

async function queue({ app, user, stop }: Visit, output: { name: string; bytes: Buffer }) {
  const { words } = user;
  await app.drop([
    LAKE,
    TURNED,
    NOT_A_PHOTO,
    TRANSPARENT,
    output,
    await generated('panorama.jpg', 1500, 260)
  ]);
  await user.see(words.importing.shared(6));
  await stop('shared');
  await user.start('clean');
  await user.see(words.review.markedMany(1));
  await stop('queue');
  await user.row('lake-with-gps.jpg').click();
  await stop('queue-tags');
  await user.tap(words.common.close);
  await user.tap(words.review.clean(5));
  await user.see(words.batch.finished.clean(5, 6));
  await stop('queue-results');
  await user.back();
}

async function tabs({ user, stop }: Visit) {
  const { words } = user;
  await stop('home');
  await user.tap(words.archive.screen, 'tab');
  await stop('archive');
  await user.control('searchbox', words.archive.search).fill('zebra');
  await user.see(words.archive.noMatch);
  await stop('archive-no-match');
  await user.tap(words.settings.screen, 'tab');
  await stop('settings');
  for (const page of ['move', 'faq', 'privacy', 'licences', 'about'] as const) {
    await user.tap(words[page].screen);
    await stop(page);
    await user.back();
  }
  await user.tap(words.settings.erase);
  await user.tap(words.settings.eraseAction);
  await stop('erase');
  await user.tap(words.common.close);
}

/** Walks through every screen and state of the app, with long names where users can give them. */
export async function tour(visit: Visit) {
  const { user, stop } = visit;
  await emptyApp(visit);
  await cleaning(visit);
  const output = await protecting(visit);
  await verifying(visit, output);
  await queue(visit, output);
  await tabs(visit);

  await user.eraseAll();
  await user.tap(user.words.home.screen, 'tab');
  await user.pick('verify', output);
  await user.see(user.words.report.checks.watermark_match);
  await stop('verify-unknown');
}
