body {
  display: flex;
  flex-direction: column;
  min-height: 100svh;
}
main {
  display: grid;
  gap: 20px;
  width: 100%;
  max-width: 480px;
  margin: 0 auto;
  padding: 40px 20px 24px;
}
footer {
  margin-top: auto;
  padding: 8px 20px 32px;
  text-align: center;
}
form {
  display: grid;
  gap: 16px;
}
.form {
  background: var(--surface);
}
.profile {
  background: var(--gradient) top / 100% 104px no-repeat var(--background);
}
.profile main {
  max-width: 640px;
  padding: 56px 16px 24px;
}
@media (min-width: 600px) {
  .form {
    background: var(--background);
  }
  .form main {
    margin: 48px auto 16px;
    padding: 40px 32px 32px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--surface);
  }
}
.centered {
  justify-items: center;
  text-align: center;
}
.message {
  padding: 40px 0 16px;
}
.secondary {
  color: var(--secondary);
}
.toned {
  color: var(--tone);
  font-weight: 600;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
}
.tile.large {
  width: 72px;
  height: 72px;
  border-radius: 50%;
}
.tile.large .icon {
  width: 36px;
  height: 36px;
}
.logo {
  display: grid;
  flex: none;
  place-items: center;
  width: 64px;
  height: 64px;
  border-radius: 18px;
  background: var(--gradient);
  color: #fff;
  font-size: 24px;
  font-weight: 700;
  object-fit: cover;
}
.photo {
  display: block;
  width: 100%;
  border-radius: 12px;
  background: var(--border);
  aspect-ratio: 16 / 9;
  object-fit: cover;
}
.chip {
  justify-self: start;
  padding: 2px 10px;
  border-radius: 99px;
  background: var(--tone-container);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
}
.list > * + * {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
.quote {
  padding-left: 12px;
  border-left: 3px solid var(--border);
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
.link {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 48px;
  max-width: 100%;
}
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 52px;
  padding: 10px 16px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  cursor: pointer;
}
.button.tonal {
  background: var(--primary-container);
  color: var(--primary);
}
.button.text {
  background: none;
  color: var(--primary);
}
.button:hover {
  text-decoration: none;
}
.button:active,
.link:active {
  opacity: 0.8;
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
/* Each dot sits in the gap, so it is clipped when its item starts a new line. */
.headline {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1em;
  overflow: hidden;
}
.headline > * + *::before {
  content: "·";
  float: left;
  width: 1em;
  margin-left: -1em;
  color: var(--secondary);
  text-align: center;
}
.hours div {
  display: flex;
  justify-content: space-between;
  gap: 12px;
}
.hours dd {
  text-align: end;
}
