import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { ServicesContext } from '@/contexts/ServicesContext';
import { createFakeServices, fakePick, type FakeServices } from '../support/fakes/services';

// The router's helper puts in a mock that lacks parts of the library. The real one runs in Jest.
jest.dontMock('react-native-reanimated');

const PATIENCE = { timeout: 60_000 };

export const see = (text: string | RegExp) => screen.findAllByText(text, {}, PATIENCE);

/** A sheet comes last in the tree, so the last match is the one on top. */
export const control = async (name: string | RegExp, role = 'button', place = -1) =>
  (await screen.findAllByRole(role, { name }, PATIENCE)).at(place);

export async function tap(name: string | RegExp, role?: string, place?: number) {
  const target = await control(name, role, place);
  await act(async () => fireEvent.press(target));
}

/** iOS has no role for a tab. */
export const openTab = (name: string) => tap(name, Platform.OS === 'ios' ? 'button' : 'tab');

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label, {}, PATIENCE);
  await act(async () => fireEvent.changeText(field, text));
}

/** Starts the whole app on its real routes. */
export async function launch(services: FakeServices = createFakeServices()) {
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  renderRouter('./src/app', { wrapper });
  // The router's helper turns fake timers on, but the codec and the jobs' yields run on real time.
  await act(async () => {
    jest.runOnlyPendingTimers();
    jest.useRealTimers();
  });
  // Background work ends between a test's steps, as it does between a user's taps.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  return {
    ...services,
    /** Taps a job on Home, and chooses these files from the library. */
    async pick(job: string, ...files: Uint8Array[]) {
      services.picker.fromLibrary = async () =>
        files.map((bytes, n) => fakePick(services.files, `IMG_${n}.jpg`, bytes, 'library'));
      await tap(job, 'button', 0);
      await tap('Photo library');
    },
    records: async () => (await services.archive.list()).records
  };
}
