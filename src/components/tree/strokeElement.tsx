import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

export const strokeElement = (key: number, style: ViewStyle): ReactElement => (
  <View key={key} style={style} />
);
