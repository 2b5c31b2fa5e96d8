import { screen } from '@testing-library/react-native';
import type { launch } from './launch';

/** Types over the last word in the Word editor, and waits until the app knows of it. */
export async function replaceLastWord(app: Awaited<ReturnType<typeof launch>>, text: string) {
  await screen.findByRole('button', { name: 'Bold' });
  const tab = await app.surface('.ProseMirror');
  await tab.locator('.body > p').last().tap();
  await tab.keyboard.press('Control+Shift+ArrowLeft', { delay: 50 });
  await tab.keyboard.insertText(text);
  await screen.findByRole('button', { name: 'Save', disabled: false });
}
