@font-face {
  font-family: Pretendard-Regular;
  src: url('../assets/fonts/Pretendard-Regular.otf');
  font-display: swap;
}

@font-face {
  font-family: Pretendard-Bold;
  src: url('../assets/fonts/Pretendard-Bold.otf');
  font-display: swap;
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  /* Korean breaks between words, not syllables. */
  word-break: keep-all;
}

#root {
  display: flex;
}

/* A field shows focus by its own border. */
input:focus {
  outline: none;
}
