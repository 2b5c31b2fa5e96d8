import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useBackButton } from './use-back-button';

const Stack = createNativeStackNavigator();

/** Returns a function that presses Android's back button: the newest listener that wants the press gets it. */
function androidBackButton() {
  const listeners = new Set<(event) => unknown>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(() => void [...listeners].reverse().some((listener) => listener({})));
}

test('the back button leaves the screen in front, though a covered one has a panel open', () => {
  const pressBack = androidBackButton();
  const navigation = createNavigationContainerRef<{ Editor: undefined; Diagram: undefined }>();
  function EditorWithPanel() {
    useBackButton(() => {});
    return null;
  }
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Editor" component={EditorWithPanel} />
        <Stack.Screen name="Diagram">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  act(() => navigation.navigate('Diagram'));

  pressBack();

  expect(navigation.getCurrentRoute()?.name).toBe('Editor');
});
