@font-face {
  font-family: "Lexend-Medium";
  src: url("../../assets/fonts/Lexend-Medium.ttf");
}

@font-face {
  font-family: "Lexend-SemiBold";
  src: url("../../assets/fonts/Lexend-SemiBold.ttf");
}

@font-face {
  font-family: "SourceSans3-Regular";
  src: url("../../assets/fonts/SourceSans3-Regular.ttf");
}

@font-face {
  font-family: "SourceSans3-SemiBold";
  src: url("../../assets/fonts/SourceSans3-SemiBold.ttf");
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws neither scrollbars that take up width nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}

#root input,
#root textarea {
  outline: none;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100% - 48px);
  margin: auto;
  border: 10px solid #0a2029;
  border-radius: 32px;
}

body:has(.phone-frame) {
  background: #dbe5ea;
}

/* react-native-web ignores a switch's `thumbColor` while it is on. */
div:has(> input[role="switch"]:checked) > div:nth-child(2) {
  background-color: #fff !important;
}
