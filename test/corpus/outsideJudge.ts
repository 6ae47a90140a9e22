import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

/** Names what a JPEG or PNG holds besides its picture and colour. */
export type Judge = (file: Buffer) => string[];

/** npm runs a script in the project's folder, and notes where it was called. */
export const fromCaller = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);

/** A second opinion, from a module that exports `leftovers` and shares no code with the app. */
export async function loadJudge(path?: string): Promise<Judge> {
  return path ? (await import(pathToFileURL(fromCaller(path)).href)).leftovers : () => [];
}
