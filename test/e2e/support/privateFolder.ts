import type { Page } from 'playwright-core';
import type { Services } from '@/types/services';

declare global {
  /** The running app's services, which the browser entry puts on `window`. */
  const stillseal: Services;
}

/** The app's private folder, seen from outside the page. */
export function privateFolderOf(page: Page) {
  return {
    /** The whole path of every file under a folder, sorted. */
    list: (folder = '') =>
      page.evaluate(async root => {
        const found: string[] = [];
        const paths = [root];
        for (const path of paths) {
          const names = await stillseal.files.list(path);
          if (names.length === 0 && path !== root) found.push(path);
          paths.push(...names.map(name => (path ? `${path}/${name}` : name)));
        }
        return found.sort();
      }, folder),

    async read(path: string) {
      const dataUrl = await page.evaluate(async path => {
        const reader = new FileReader();
        reader.readAsDataURL(new Blob([(await stillseal.files.read(path)) as BlobPart]));
        await new Promise(resolve => reader.addEventListener('load', resolve));
        return String(reader.result);
      }, path);
      return Buffer.from(dataUrl.split(',')[1] ?? '', 'base64');
    },

    write: (path: string, content: Uint8Array | string) =>
      page.evaluate(
        ([path, base64]) =>
          stillseal.files.write(
            path,
            Uint8Array.from(atob(base64), letter => letter.charCodeAt(0))
          ),
        [path, Buffer.from(content).toString('base64')]
      ),

    remove: (path: string) => page.evaluate(path => stillseal.files.remove(path), path)
  };
}
