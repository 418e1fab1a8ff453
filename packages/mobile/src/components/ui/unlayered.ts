import { Platform, StyleSheet } from 'react-native';

/**
 * react-native-web makes each view a layer, which the browser then visits at every frame. This
 * undoes that. An absolutely placed child needs a plain View around it to be placed against.
 */
export const { unlayered } = StyleSheet.create({
  unlayered: Platform.select<object>({ web: { position: 'static', zIndex: 'auto' }, default: {} }),
});
