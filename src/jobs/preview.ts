import { workFolderOf } from '@/archive/layout';
import type { Intake, Run } from '@/types/job';
import type { CleanOptions } from '@/types/options';
import { EXTENSIONS } from '@/types/picture';
import type { JobServices } from '@/types/services';
import { containerAt, removeQuietly } from './disk';
import { checkPixels } from './limits';
import { turnFor } from './output/plan';
import { sealThumbnail } from './output/seal';
import { withPicture } from './pixels/picture';
import { inWorkspace } from './workspace';

/** A small clean picture in the intake's folder. Each has a new path, as images are cached by it. */
export function makePreview(
  services: JobServices,
  intake: Intake,
  { keepOrientation }: Pick<CleanOptions, 'keepOrientation'>,
  run: Run = {}
): Promise<string> {
  return inWorkspace(services, intake, run, async workspace => {
    const container = await containerAt(services.files, intake.path);
    checkPixels(container);
    const format = container.hasAlpha ? 'png' : 'jpeg';
    const turn = turnFor(container.orientation, keepOrientation);
    const path = `${workFolderOf(intake.id)}/${services.random.hex(8)}.${EXTENSIONS[format]}`;
    try {
      await withPicture(workspace, intake.path, picture =>
        sealThumbnail(workspace, path, picture, { format, turn })
      );
      return path;
    } catch (error) {
      await removeQuietly(services.files, [path]);
      throw error;
    }
  });
}
