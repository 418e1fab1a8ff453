import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { space, useTheme } from '@/theme';
import { unlayered } from './unlayered';

interface FlowProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  wrap,
  fill,
  style,
  ...props
}: FlowProps): ReactElement {
  const flow: FlexStyle = {
    gap: gap === 'none' ? undefined : space[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
    flex: fill ? 1 : undefined,
  };
  return <View {...props} style={[unlayered, flow, style]} />;
}

export function Row({ align = 'center', style, ...props }: FlowProps): ReactElement {
  return <Column {...props} align={align} style={[{ flexDirection: 'row' }, style]} />;
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
}
