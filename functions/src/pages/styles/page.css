body {
  display: flex;
  flex-direction: column;
  min-height: 100svh;
}
main {
  display: grid;
  gap: 20px;
  width: 100%;
  margin: 0 auto;
}
footer {
  margin-top: auto;
  padding: 8px 20px 32px;
  text-align: center;
}
.centered {
  justify-items: center;
  text-align: center;
  text-wrap: balance;
}
.secondary {
  color: var(--secondary);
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
.quote {
  padding-left: 12px;
  border-left: 3px solid var(--border);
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
