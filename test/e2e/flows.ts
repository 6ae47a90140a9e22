import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';
import { dictionaries } from '@/lang';
import type { JobKind } from '@/types/job';
import type { Language } from '@/types/settings';
import { setUpDriver, type App, type AppOptions, type TestFile } from './support';

type Role = Parameters<App['page']['getByRole']>[0];

/** The app as a user works it: by the roles and words on the screen. */
export function userOf(app: App, language: Language = 'en') {
  const { page } = app;
  const words = dictionaries[language];
  // A sheet comes last in the page, so the last match is the one on top.
  const control = (role: Role, name: string | RegExp) =>
    page.getByRole(role, { name, exact: true }).last();
  const text = (wanted: string | RegExp) =>
    page.getByText(wanted, { exact: true }).filter({ visible: true });
  const tap = (name: string | RegExp, role: Role = 'button') => control(role, name).click();
  const see = (wanted: string | RegExp) => text(wanted).first().waitFor();
  const type = (label: string, typed: string) => control('textbox', label).fill(typed);

  const start = (kind: JobKind) => tap(`${words.kinds[kind].title} ${words.kinds[kind].hint}`);

  async function pick(
    kind: JobKind,
    files: TestFile | TestFile[],
    source: 'library' | 'files' = 'library'
  ) {
    await start(kind);
    await app.choose(files, () => tap(words.importing[source]));
  }

  const user = {
    words,
    control,
    text,
    tap,
    see,
    type,
    start,
    pick,
    back: () => tap(words.common.back),
    toggle: (name: string) => tap(name, 'switch'),
    row: (name: string) => page.getByRole('button').filter({ hasText: name }).first(),
    share: () => app.download(() => tap(words.result.share)),

    /** From Home to Result. */
    async clean(file: TestFile) {
      await pick('clean', file);
      await tap(words.review.clean(1));
      await see(words.result.cleaned);
    },

    /** From Home to Result. */
    async protect(file: TestFile, owner = 'Studio A', note = '') {
      await pick('protect', file);
      await type(words.protect.owner, owner);
      await type(words.protect.note, note);
      await tap(words.protect.run(1));
      await see(words.result.protected);
    },

    /** From Home and back. Gives the protected file. */
    async protectAndLeave(file: TestFile) {
      await user.protect(file);
      const output = await user.share();
      await user.back();
      return output;
    },

    /** A job's folder goes just after its screen does. */
    async untilNoPrivateCopy() {
      for (let tries = 0; tries < 100 && (await app.files.list('work')).length; tries++) {
        await page.waitForTimeout(100);
      }
      assert.deepEqual(await app.files.list('work'), []);
    },

    /** From the Settings tab. */
    async eraseAll() {
      await tap(words.settings.erase);
      await type(words.settings.eraseField('DELETE'), 'DELETE');
      await tap(words.settings.eraseAction);
      await tap(words.common.done);
    },

    /** What the archive holds, newest first. */
    entries: () =>
      page.evaluate(async () => {
        const { records } = await stillseal.archive.list();
        return Promise.all(records.map(({ id }) => stillseal.archive.get(id)));
      })
  };
  return user;
}

export type User = ReturnType<typeof userOf>;

/** For the top of a test file. Each test gets a fresh install, and fails on any console warning. */
export function setUpUsers() {
  const open = setUpDriver();
  return async (t: TestContext, options: AppOptions & { locale?: Language } = {}) => {
    const app = await open(t, options);
    t.after(() => assert.deepEqual(app.errors, []));
    return { app, user: userOf(app, options.locale) };
  };
}

/** Blocks a running job at its first write to a scratch file, until `unblock` is called. */
export async function blockScratchWrites({ page }: App) {
  const signals = await page.evaluateHandle(() => {
    const { files, archive } = stillseal;
    const { append } = files;
    const blocked = Promise.withResolvers<void>();
    const unblocked = Promise.withResolvers<void>();
    files.append = async (path, bytes) => {
      const { records } = await archive.list();
      // The background watermark search also writes scratch files, but it has no record.
      if (path.includes('/scratch/') && records[0]?.status === 'processing') {
        blocked.resolve();
        await unblocked.promise;
      }
      return append.call(files, path, bytes);
    };
    return { blocked, unblocked };
  });
  return {
    waitUntilBlocked: () => signals.evaluate(({ blocked }) => blocked.promise),
    unblock: () => signals.evaluate(({ unblocked }) => unblocked.resolve())
  };
}
