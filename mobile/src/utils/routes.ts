import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Every screen's parameters. Each file in `navigation/stacks` adds those of its own screens. */
export type Routes = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type Screens = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };
