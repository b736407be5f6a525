import {Platform} from 'react-native';

/** The `tabIndex` that lets a browser's arrow keys scroll a region that holds no control. */
export const keyboardScrolling = Platform.OS === 'web' ? 0 : undefined;
