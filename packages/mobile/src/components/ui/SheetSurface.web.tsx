import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SheetSurfaceProps } from './SheetSurface';

/** A browser does without dragging, which spares it the gesture and animation libraries. */
export function SheetSurface({ header, style, children }: SheetSurfaceProps): ReactElement {
  return (
    <View style={style}>
      {header}
      {children}
    </View>
  );
}
