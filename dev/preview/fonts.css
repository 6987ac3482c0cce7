@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';

@font-face {
  font-family: Ionicons;
  src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
