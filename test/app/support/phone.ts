import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, KeyboardAvoidingView, Modal, Platform, StyleSheet } from 'react-native';
import { pass } from './open-app';

const WINDOW = { x: 0, y: 0, width: 390, height: 844 };

export const setInsets = (insets) =>
  fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', { nativeEvent: { insets, frame: WINDOW } });

/** The padding on one side of each view around an element. */
export function paddingAround(element, side) {
  if (!element) return [];
  return [StyleSheet.flatten(element.props.style)?.[`padding${side}`] ?? 0, ...paddingAround(element.parent, side)];
}

export async function showKeyboard(height) {
  for (const view of screen.UNSAFE_getAllByType(KeyboardAvoidingView))
    fireEvent(view.children[0], 'layout', { persist() {}, nativeEvent: { layout: WINDOW } });
  const endCoordinates = { screenX: 0, screenY: WINDOW.height - height, width: WINDOW.width, height };
  const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => DeviceEventEmitter.emit(event, { endCoordinates }));
  await pass();
}

export const hideKeyboard = () => act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));

/** Android gives the press to the topmost modal, if there is one. Tells whether the app was closed. */
export async function pressBack() {
  const exit = jest.spyOn(BackHandler, 'exitApp');
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  await act(async () => void (modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')));
  await pass();
  const closed = exit.mock.calls.length > 0;
  exit.mockRestore();
  return { closed };
}
