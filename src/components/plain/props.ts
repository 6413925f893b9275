import type { ComponentPropsWithRef } from 'react';
import type { AccessibilityProps, TextProps, View } from 'react-native';

type Drawn = 'style' | 'testID' | 'children';

export type BoxProps = AccessibilityProps & Pick<ComponentPropsWithRef<typeof View>, Drawn | 'ref'>;

type Fitting = 'allowFontScaling' | 'maxFontSizeMultiplier' | 'adjustsFontSizeToFit';

export type RunProps = AccessibilityProps & Pick<TextProps, Drawn | Fitting | 'numberOfLines' | 'selectable'>;
