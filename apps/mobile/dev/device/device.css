html[data-platform='ios'] {
  --inset-top: 47px;
  --inset-bottom: 34px;

  /* An iPhone with a Home button. */
  @media (max-height: 700px) {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

html[data-platform='android'] {
  --inset-top: 32px;
  --inset-bottom: 24px;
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
* {
  scrollbar-width: none;
}

/* Phones draw no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* react-native-safe-area-context measures this element, whose env() insets are 0 on a desktop. */
body > [style*='safe-area-inset'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* A covered screen keeps its layout. With display: none, FlashList measures 0 and mounts all rows. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.7);
  color: white;
  font: 15px 'Geist-SemiBold';

  &::before {
    content: '9:41';
    flex: 1;
  }
}

.home-indicator {
  bottom: 8px;
  left: 33%;
  width: 34%;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: white;
}
