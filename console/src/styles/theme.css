:root {
  color-scheme: light dark;
  --page: #f5f6fa;
  --card: #ffffff;
  --field: #f0f0f4;
  --border: #e8e8ec;
  --text: #1a1a2e;
  --muted: #626275;
  --primary: #367c39;
  --on-accent: #ffffff;
  --link: #0a6fc1;
  --warning: #9f5e00;
  --danger: #dd0000;
  --earnings: #816c00;
  --navy: #00182a;
  --navy-card: #1e2a3b;
  --on-navy: #ffffff;
  --on-navy-muted: #a0aec0;
  --on-navy-primary: #4caf50;
  --backdrop: rgb(0 0 0 / 60%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0d0d0d;
    --card: #1a1a1a;
    --field: #222222;
    --border: #2e2e2e;
    --text: #f5f5f5;
    --muted: #b0b0b0;
    --primary: #4caf50;
    --on-accent: #00182a;
    --link: #42a5f5;
    --warning: #ffa726;
    --danger: #ff6b6b;
    --earnings: #ffd700;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    16px/22px system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  word-break: keep-all;
}

h1 {
  font-size: 24px;
  line-height: 32px;
}

h2 {
  font-size: 18px;
}

code {
  display: inline-block;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

.muted {
  color: var(--muted);
  font-size: 14px;
}

.problem {
  color: var(--danger);
  font-size: 14px;
}

.figure {
  color: var(--earnings);
  font-size: 24px;
  font-weight: 800;
  line-height: 32px;
}

.typed {
  white-space: pre-wrap;
}
