:root {
  --background: #09090b;
  --card: #111114;
  --field: #0c0c0e;
  --control: #16161a;
  --border: #27272b;
  --text: #f2f2f2;
  --secondary-text: #a1a1aa;
  --accent: #8852e0;
  --tonal: #33224f;
  color-scheme: dark;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    14px/20px 'Geist-Regular',
    sans-serif;
}

h1,
h2,
h3,
p,
pre,
fieldset {
  margin: 0;
}

h1 {
  display: flex;
  align-items: center;
  gap: 10px;
  font: 24px 'SpaceGrotesk-SemiBold';

  img {
    width: 36px;
  }
}

h2 {
  font: 17px 'Geist-SemiBold';
}

fieldset {
  padding: 0;
  border: 0;
}

form {
  display: grid;
  gap: 8px;
}

input,
select,
pre {
  box-sizing: border-box;
  width: 100%;
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--field);
  color: inherit;
  font:
    13px/20px 'GeistMono-Regular',
    monospace;
}

pre {
  max-height: 180px;
  overflow: auto;
  white-space: pre-wrap;
}

button {
  height: 40px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--control);
  color: inherit;
  font: 13px 'Geist-Medium';
  cursor: pointer;

  &:hover:enabled {
    filter: brightness(1.2);
  }

  &:disabled {
    color: var(--secondary-text);
    cursor: default;
  }

  &[type='submit']:enabled {
    border-color: var(--accent);
    background: var(--accent);
    color: white;
  }
}

.desktop {
  display: flex;
  min-height: 100vh;
}

.sidebar,
.control-panel {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 18px;
  width: 232px;
  padding: 20px;
  background: var(--card);
}

.sidebar {
  border-right: 1px solid var(--border);
}

.control-panel {
  border: 1px solid var(--border);
  border-radius: 22px;
}

.devices {
  display: flex;
  flex: 1;
  align-items: center;
  flex-wrap: wrap;
  justify-content: safe center;
  gap: 40px;
  padding: 16px 24px;
  overflow-x: auto;
  background: radial-gradient(ellipse at 50% 40%, #1b1429, transparent 70%);
}

.device {
  display: flex;
  align-items: center;
  gap: 16px;
}

.phone {
  flex: none;
  border: 10px solid black;
  border-radius: 56px;
  background: var(--background);
  box-shadow:
    0 0 0 2px #3a3a41,
    0 30px 80px black;

  &[data-platform='android'] {
    border-radius: 36px;
  }

  &[data-size='small'] {
    border-radius: 20px;
  }

  /* A transform scales the rendering only: the app's window keeps the phone's dimensions. */
  @media (max-height: 890px) {
    &:not([data-size='small']) {
      margin: -86px -41px;
      transform: scale(0.8);
    }
  }
}

.caption {
  display: block;
  margin-bottom: 8px;
  padding: 0;
  color: var(--secondary-text);
  font: 11.5px/15px 'GeistMono-Medium';
  letter-spacing: 1.4px;
  text-transform: uppercase;
}

.hint {
  color: var(--secondary-text);
  font-size: 13px;
}

.segments {
  display: flex;
  padding: 3px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--field);

  button {
    flex: auto;
    height: 32px;
    border: 0;
    border-radius: 8px;
    background: none;
    color: var(--secondary-text);
  }

  [aria-pressed='true'] {
    background: var(--tonal);
    color: var(--text);
  }
}
