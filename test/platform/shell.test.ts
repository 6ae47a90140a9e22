import { expect, jest, test } from '@jest/globals';
import { setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { device } from '@/platform/device';
import { createShell } from '@/platform/shell';

const mockTags = new Set<string>();

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-device', () => ({ modelName: null, osName: null, osVersion: null }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: null }, { languageCode: 'fr' }]
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async (tag: string) => mockTags.add(await tag)),
  deactivateKeepAwake: async (tag: string) => mockTags.delete(tag)
}));

const shell = createShell();
const settle = () => new Promise(resolve => setTimeout(resolve));

test('the screen stays on until the last job ends, however quickly the first did', async () => {
  const endLongJob = shell.stayAwake();
  shell.stayAwake()();
  await settle();
  expect(mockTags.size).toBe(1);
  endLongJob();
  await settle();
  expect(mockTags.size).toBe(0);
});

test('a job goes on when the screen cannot be kept awake', async () => {
  jest.mocked(activateKeepAwakeAsync).mockRejectedValueOnce(new Error('No current activity'));
  expect(shell.stayAwake()).not.toThrow();
  await settle();
  expect(mockTags.size).toBe(0);
});

test('a copy that failed is not reported as done', async () => {
  jest.mocked(setStringAsync).mockResolvedValueOnce(false);
  await expect(shell.copyText('hash')).rejects.toMatchObject({ code: 'unexpected' });
});

test('what the system withholds is left out, and never reads "null"', () => {
  const osName = Platform.OS === 'android' ? 'Android' : '';
  expect(device).toEqual({ model: '', osName, osVersion: '' });
  expect(shell.languages()).toEqual(['fr']);
});
