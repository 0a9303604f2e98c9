:root {
  color-scheme: light dark;
  --primary: #4150d8;
  --on-primary: #fff;
  --primary-container: #edf0ff;
  --gradient: linear-gradient(135deg, #4a45d0, #1f74cf);
  --text: #1b2352;
  --secondary: #565f86;
  --background: #f4f6fc;
  --surface: #fff;
  --border: #e1e6f5;
  --input-border: #858db0;
  --success: #0f7a45;
  --success-container: #e4f6ec;
  --warning: #935400;
  --warning-container: #fff2db;
  --error: #c22b33;
  --error-container: #fdeaeb;
  --star: #d07a00;
}
@media (prefers-color-scheme: dark) {
  :root {
    --primary: #9aa7ff;
    --on-primary: #10152a;
    --primary-container: #272e58;
    --gradient: linear-gradient(135deg, #2a318f, #17548f);
    --text: #e8ebff;
    --secondary: #a6adcb;
    --background: #10152a;
    --surface: #191f36;
    --border: #2b3356;
    --input-border: #6b7399;
    --success: #52d996;
    --success-container: #12301f;
    --warning: #f7b74d;
    --warning-container: #382a0e;
    --error: #ff8a8e;
    --error-container: #3a171a;
    --star: #f7b74d;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 -apple-system,
    BlinkMacSystemFont,
    "Segoe UI",
    Roboto,
    Inter,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.25;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.125rem;
}
h3 {
  font-size: 1rem;
}
h3,
strong,
a {
  font-weight: 600;
}
a {
  color: var(--primary);
  text-decoration: none;
}
p a,
a:hover {
  text-decoration: underline;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.stack {
  display: grid;
  gap: 12px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.wrap {
  flex-wrap: wrap;
  gap: 4px 8px;
}
.grow {
  flex: 1;
}
.caption {
  color: var(--secondary);
  font-size: 0.875rem;
  font-weight: 400;
}
.multiline {
  white-space: pre-line;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.primary {
  --tone: var(--primary);
  --tone-container: var(--primary-container);
}
.success {
  --tone: var(--success);
  --tone-container: var(--success-container);
}
.warning {
  --tone: var(--warning);
  --tone-container: var(--warning-container);
}
.error {
  --tone: var(--error);
  --tone-container: var(--error-container);
}
.avatar,
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
  background: var(--tone-container);
  color: var(--tone);
  font-size: 14px;
  font-weight: 700;
}
.avatar {
  border-radius: 50%;
}
.stars {
  display: block;
  flex: none;
  height: 1rem;
  width: 5rem;
  fill: var(--star);
}
.empty {
  fill: none;
  stroke: var(--input-border);
  stroke-width: 1.4;
}
.definitions {
  position: absolute;
  width: 0;
  height: 0;
}
