/* What the native projects and the operating system provide on a phone. */

@font-face {
  font-family: "Nunito-SemiBold";
  font-weight: 500;
  src: url("@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf");
}

@font-face {
  font-family: "Nunito-ExtraBold";
  font-weight: 800;
  src: url("@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf");
}

@font-face {
  font-family: "MaterialDesignIcons";
  src: url("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
}

html,
body {
  height: 100%;
  margin: 0;
}

#phone {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
  position: relative;
  /* Stands in for lineBreakStrategyIOS="hangul-word". */
  word-break: keep-all;
}

#phone * {
  overflow-anchor: none;
  scrollbar-width: none;
}
