@font-face {
  font-family: Outfit-Regular;
  src: url('../assets/fonts/Outfit-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Outfit-Medium;
  src: url('../assets/fonts/Outfit-Medium.ttf');
  font-display: swap;
}
@font-face {
  font-family: Outfit-SemiBold;
  src: url('../assets/fonts/Outfit-SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: Outfit-Bold;
  src: url('../assets/fonts/Outfit-Bold.ttf');
  font-display: swap;
}
@font-face {
  font-family: Outfit-ExtraBold;
  src: url('../assets/fonts/Outfit-ExtraBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--page, black);
}

#root {
  display: flex;
  height: 100%;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

/* A field shows its focus on the box around it. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

input:autofill {
  background-clip: text;
  -webkit-text-fill-color: var(--text);
}
