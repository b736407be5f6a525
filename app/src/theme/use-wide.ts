import {useWindowDimensions} from 'react-native';

const WIDE_FROM = 900;

/** Whether the window has a desk's width: room for a side bar, columns and centred dialogs. */
export const useWide = () => useWindowDimensions().width >= WIDE_FROM;
