import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { exportArchive } from '@/jobs/transfer/exportArchive';
import { importArchive } from '@/jobs/transfer/importArchive';
import { fakePick } from '../../support/fakes/services';

// fflate reads and writes the zips here, as a second opinion on the app's own zip library.

export async function zipOf(services, withImages = true) {
  await exportArchive(services, { withImages });
  return services.sent.shared.at(-1).bytes;
}

export const importZip = (services, zip, run?) =>
  importArchive(services, fakePick(services.files, 'archive.zip', zip), run);

/** Unpacks, lets `change` edit the files by name, and zips them again, deflated. */
export function rezip(zip, change) {
  const files = unzipSync(zip);
  change(files);
  return zipSync(files);
}

export const withJson = (zip, name, change) =>
  rezip(zip, files => {
    const value = JSON.parse(strFromU8(files[name]));
    change(value);
    files[name] = strToU8(JSON.stringify(value));
  });

/** An entry as it is on the other phone. */
export const asMoved = entry => ({
  ...entry,
  removedTags: entry.removedTags.map(tag => ({ ...tag, value: '' })),
  exports: entry.exports.map(({ deviceCode, ...row }) => row)
});
