@font-face {
  font-family: Lato-Regular;
  src: url('../../assets/fonts/Lato-Regular.ttf');
}

@font-face {
  font-family: Lato-Bold;
  src: url('../../assets/fonts/Lato-Bold.ttf');
}

@font-face {
  font-family: Lato-Black;
  src: url('../../assets/fonts/Lato-Black.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html {
  height: 100%;
  background: #5c6468;
}

/* The transform keeps fixed-position sheets inside the phone-wide column. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}
