:root {
  color-scheme: dark;
  --background: #202124;
  --surface: #303134;
  --surface-variant: #3c4043;
  --text-primary: #e8eaed;
  --text-secondary: #adb3b9;
  --primary: #8ab4f8;
  --primary-pressed: #aecbfa;
  --primary-container: #1a3050;
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 40rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 16px 16px 8px;
  background: var(--background);
  color: var(--text-primary);
  font:
    500 1rem / 1.5 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

header {
  display: flex;
  gap: 12px;
  align-items: center;
}

header small {
  display: block;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  line-height: 1.2;
}

main {
  flex: 1;
  padding: 24px 0;
}

h1 {
  margin: 0 0 8px;
  font-size: 1.875rem;
  line-height: 1.2;
}

h2 {
  margin: 32px 0 8px;
  font-size: 1.25rem;
}

p,
dd {
  margin: 0 0 12px;
  color: var(--text-secondary);
}

dt {
  font-weight: 700;
}

a {
  color: var(--primary);
}

:focus-visible {
  outline: 2px solid var(--text-primary);
  outline-offset: 2px;
}

dl,
details {
  margin: 0 0 8px;
  padding: 0 16px;
  border: 1px solid var(--surface-variant);
  border-radius: 18px;
  background: var(--surface);
}

dl {
  padding-block: 16px 4px;
}

summary {
  padding: 14px 0;
  font-weight: 700;
  cursor: pointer;
}

summary::marker {
  color: var(--primary);
}

footer {
  display: flex;
  justify-content: center;
}

footer a {
  padding: 12px 16px;
}

.landing {
  align-content: center;
  width: 100%;
  max-width: 24rem;
  margin: 0 auto;
  text-align: center;
}

.illustration {
  display: block;
  width: 100%;
  max-height: 24dvh;
  margin-bottom: 24px;
  border-radius: 28px;
  background: var(--primary-container);
}

.button {
  display: block;
  margin: 24px 0 16px;
  padding: 15px 24px;
  border-radius: 14px;
  background: var(--primary);
  color: var(--background);
  font-weight: 700;
  text-decoration: none;
}

.button:hover,
.button:active {
  background: var(--primary-pressed);
}

.note {
  font-size: 0.875rem;
}
