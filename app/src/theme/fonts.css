/* For browser entries. The phones link the same files as native assets. */
@font-face {
  font-family: Mukta-Medium;
  src: url('../assets/fonts/Mukta-Medium.ttf');
}

@font-face {
  font-family: Mukta-Bold;
  src: url('../assets/fonts/Mukta-Bold.ttf');
}

@font-face {
  font-family: Mukta-ExtraBold;
  src: url('../assets/fonts/Mukta-ExtraBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
