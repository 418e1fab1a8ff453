import { Dimensions, Keyboard, PixelRatio, Platform, type KeyboardEvent } from 'react-native';
import { create } from 'zustand';

/** What a header, a banner, one field and the editor's footer need at the usual text size. */
const ROOM_TO_TYPE = 360;

/** How far down the window the keyboard starts. Null while it is closed, and in a browser. */
export const useKeyboard = create<{ top: number | null }>(() => ({ top: null }));

function move(event: KeyboardEvent, top: number | null): void {
  if (top === useKeyboard.getState().top) return;
  Keyboard.scheduleLayoutAnimation(event);
  useKeyboard.setState({ top });
}

// Only iOS tells of a move before it happens.
const tense = Platform.OS === 'ios' ? 'Will' : 'Did';

Keyboard.addListener(`keyboard${tense}Show`, (event) => {
  const { screenY, height } = event.endCoordinates;
  // With "Prefer Cross-Fade Transitions" on, iOS can give 0 for the position.
  move(event, screenY || Dimensions.get('window').height - height);
});
Keyboard.addListener(`keyboard${tense}Hide`, (event) => move(event, null));

/** True while, on a small phone or with large text, the keyboard leaves room only for essentials. */
export function useIsCramped(): boolean {
  return useKeyboard(({ top }) => top !== null && top < ROOM_TO_TYPE * PixelRatio.getFontScale());
}
