// Starts the real screens on a test phone, and uses them as a person would.
import type { Document } from '@folio/app/src/documents/document';
import { createApp } from '@folio/app/src/shell/create-app';
import type { Folio } from '@folio/app/src/shell/folio';
import { useFolio } from '@folio/app/src/shell/folio-context';
import { useNavigation } from '@react-navigation/native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { View } from 'react-native';
import { testPhone, type NamedFiles, type TestPhone } from './phone';

// The app works in real time here, with real files and a real engine, so its updates come outside `act`.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

/** Taps the topmost control of this name, once there is one that is enabled. */
export async function tap(name: string | RegExp) {
  const control = await waitFor(() => {
    // Looking by role is slow, so it waits until the name is on the screen at all.
    const isNamed = screen.queryAllByText(name).length + screen.queryAllByLabelText(name).length > 0;
    const topmost =
      isNamed && screen.queryAllByRole(/^(button|radio|checkbox|tab)$/, { name, disabled: false }).at(-1);
    if (!topmost) throw new Error(`No enabled control is named ${name}.`);
    return topmost;
  });
  fireEvent.press(control);
}

export async function type(label: string | RegExp, text: string) {
  const field = await waitFor(() => {
    const input = screen
      .queryAllByLabelText(label)
      .findLast((element) => String(element.type) === 'TextInput');
    if (!input) throw new Error(`No text field is labelled ${label}.`);
    return input;
  });
  fireEvent.changeText(field, text);
}

let leaveScreen: () => void;

/** Leaves the screen as the header's back button and the back swipe do. */
export const goBack = () => leaveScreen();

/** Launching again on the same phone is a restart: only what was stored is left. */
export async function launch(givenPhone?: TestPhone) {
  const phone = givenPhone ?? (await testPhone());
  const App = createApp(phone.services);
  let folio!: Folio;

  function Probe() {
    folio = useFolio();
    leaveScreen = useNavigation().goBack;
    return null;
  }

  const { unmount } = render(
    <View>
      <App>
        <Probe />
      </App>
      <phone.DialogHost />
    </View>,
  );
  await waitFor(() => expect(folio.library.state.getState().status).toBe('loaded'));

  /** Waits until the Library has a Document of this name. */
  const document = (name: string) =>
    waitFor(() => {
      const found = folio.library.documents.find((each) => each.name === name);
      if (!found) throw new Error(`The Library has no "${name}".`);
      return found;
    });

  return {
    phone,
    folio,
    document,
    bytesOf: ({ localPath }: Document) => new Uint8Array(readFileSync(`${phone.root}/${localPath}`)),
    /** Imports through the Library's buttons. A single file then opens in the Viewer. */
    async importFiles(files: NamedFiles) {
      phone.willPick(files);
      await tap(folio.t('library.import'));
      await tap(folio.t('library.fromFiles'));
    },
    /** The Chromium tab of the topmost surface that shows something matching `selector`. */
    surface: (selector = '.surface') =>
      waitFor(async () => {
        for (const webView of [...phone.webViews].reverse()) {
          const tab = await webView.tab;
          if (await tab.locator(selector).count()) return tab;
        }
        throw new Error(`No WebView shows ${selector}.`);
      }),
    killWebViews: () => [...phone.webViews].forEach((webView) => webView.kill()),
    quit: unmount,
  };
}
