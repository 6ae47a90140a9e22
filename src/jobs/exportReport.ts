import { formatOfPath, outboxOf } from '@/archive/layout';
import { makeDeviceCode } from '@/report/deviceCode';
import { buildReport, reportJson } from '@/report/model';
import { reportPage, type Thumbnail } from '@/report/page';
import type { ReportOptions } from '@/types/options';
import { Problem, toProblem } from '@/types/problem';
import type { FinishedRecord, ImageRecord, ReportExport } from '@/types/record';
import type { Files, Services } from '@/types/services';
import { failAs, removeQuietly } from './disk';
import { inTurn } from './pace';

export async function deviceCodeOf(
  { device, settings, hasher }: Pick<Services, 'device' | 'settings' | 'hasher'>,
  record: FinishedRecord
): Promise<string> {
  const { installSalt } = await settings.load();
  return makeDeviceCode(device, installSalt, record.outputSha256, hasher);
}

async function thumbnailOf(files: Files, record: ImageRecord): Promise<Thumbnail | null> {
  if (record.status !== 'done' || !(await files.size(record.thumbPath))) return null;
  return { bytes: await files.read(record.thumbPath), format: formatOfPath(record.thumbPath) };
}

/** Makes the report's file, notes the export on the record, and gives the file's path. */
async function writeReport(
  services: Services,
  id: string,
  options: ReportOptions
): Promise<string> {
  const { archive, files, printer, random, shell } = services;
  const { format, language, withDeviceCode, withNameAndNote } = options;
  const entry = await archive.get(id);
  if (!entry) throw new Problem('record-missing');

  const { record } = entry;
  const deviceCode =
    withDeviceCode && record.status === 'done' ? await deviceCodeOf(services, record) : undefined;
  const report = buildReport(entry, {
    exportedAt: new Date().toISOString(),
    appVersion: shell.appVersion,
    language,
    withNameAndNote,
    deviceCode
  });
  const exported: ReportExport = {
    id: random.uuid(),
    recordId: id,
    at: report.exportedAt,
    format,
    includedDeviceCode: deviceCode !== undefined,
    deviceCode
  };

  const path = `${outboxOf(id)}/stillseal-report-${random.hex(8)}.${format}`;
  try {
    if (format === 'pdf') {
      await printer.print(reportPage(report, await thumbnailOf(files, record)), path);
    } else {
      await files.write(path, reportJson(report)).catch(failAs('not-enough-storage'));
    }
    await archive.update(id, current => ({ ...current, exports: [...current.exports, exported] }));
    return path;
  } catch (error) {
    await removeQuietly(files, [path]);
    throw toProblem(error);
  }
}

export async function exportReport(
  services: Services,
  id: string,
  options: ReportOptions
): Promise<void> {
  const path = await inTurn(() => writeReport(services, id, options));
  await services.sharer.share(path, `application/${options.format}`);
}
