import type { DeviceInfo, Hasher } from '@/types/services';

/** Such as `1a2b-3c4d-5e6f-7a8b`. It takes in the file's hash, so no two files share a code. */
export async function makeDeviceCode(
  { model, osName, osVersion }: DeviceInfo,
  installSalt: string,
  outputSha256: string,
  hasher: Hasher
): Promise<string> {
  const text = model + osName + osVersion + installSalt + outputSha256;
  const hash = await hasher.sha256(new TextEncoder().encode(text));
  return [0, 4, 8, 12].map(start => hash.slice(start, start + 4)).join('-');
}
