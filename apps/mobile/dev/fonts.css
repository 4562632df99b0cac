@font-face {
  font-family: 'SpaceGrotesk-SemiBold';
  src: url('../assets/fonts/SpaceGrotesk-SemiBold.ttf');
}

@font-face {
  font-family: 'Geist-Regular';
  src: url('../assets/fonts/Geist-Regular.ttf');
}

@font-face {
  font-family: 'Geist-Medium';
  src: url('../assets/fonts/Geist-Medium.ttf');
}

@font-face {
  font-family: 'Geist-SemiBold';
  src: url('../assets/fonts/Geist-SemiBold.ttf');
}

@font-face {
  font-family: 'GeistMono-Regular';
  src: url('../assets/fonts/GeistMono-Regular.ttf');
}

@font-face {
  font-family: 'GeistMono-Medium';
  src: url('../assets/fonts/GeistMono-Medium.ttf');
}

/* A phone matches the weight of its Japanese fallback font. A browser needs these faces. */
@font-face {
  font-family: 'SpaceGrotesk-SemiBold';
  src: local('Noto Sans CJK JP Bold'), local('HiraginoSans-W6');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: 'Geist-SemiBold';
  src: local('Noto Sans CJK JP Bold'), local('HiraginoSans-W6');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

html {
  font-synthesis: style;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}
