import { createNavigationContainerRef } from '@react-navigation/native';
import type { AppParams } from './types';

/** For navigating from outside a screen, such as on a notification tap. */
export const navigationRef = createNavigationContainerRef<AppParams>();
