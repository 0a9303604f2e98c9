form {
  display: grid;
  gap: 16px;
}
body {
  background: var(--surface);
}
main {
  max-width: 480px;
  padding: 40px 20px 24px;
}
@media (min-width: 600px) {
  body {
    background: var(--background);
  }
  main {
    margin: 48px auto 16px;
    padding: 40px 32px 32px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--surface);
  }
}
.message {
  padding: 40px 0 16px;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.notice {
  display: flex;
  gap: 10px;
  padding: 12px;
  border-radius: 12px;
  background: var(--tone-container);
  color: var(--tone);
  font-size: 0.9375rem;
  text-align: start;
}
.field {
  display: grid;
  gap: 8px;
}
.field label {
  font-weight: 600;
}
.field input,
.field textarea {
  width: 100%;
  min-height: 52px;
  padding: 14px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  resize: vertical;
}
/* Grows with the text, so that a long review can be reread before it is posted. */
.field textarea {
  min-height: 120px;
  max-height: 50svh;
  field-sizing: content;
}
.field :focus-visible {
  outline-offset: -1px;
}
.field [aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}
::placeholder {
  color: var(--secondary);
  opacity: 1;
}
.field-error {
  color: var(--error);
  font-size: 0.875rem;
}
.code {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--primary-container);
  color: var(--primary);
  font:
    700 2rem ui-monospace,
    monospace;
  letter-spacing: 0.2em;
}
.qr-code svg {
  display: block;
  width: 220px;
  max-width: 100%;
  border-radius: 16px;
}
.rating {
  display: flex;
  justify-content: center;
  padding: 0;
  border: 0;
}
.rating label {
  position: relative;
  flex: 0 1 56px;
  padding: 4px;
  border-radius: 12px;
}
.rating input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.rating svg {
  display: block;
  fill: none;
  stroke: var(--input-border);
  stroke-width: 1;
}
.rating label:has(:checked, ~ label :checked) svg,
.rating :checked + svg {
  fill: var(--star);
  stroke: var(--star);
}
.rating :focus-visible + svg {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
  border-radius: 8px;
}
.large .stars {
  width: 10rem;
  height: 2rem;
}
.copyable {
  user-select: all;
}
.underlined {
  text-align: center;
  text-decoration: underline;
}
