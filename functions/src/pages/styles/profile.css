body {
  background: var(--gradient) top / 100% 104px no-repeat var(--background);
}
main {
  max-width: 640px;
  padding: 56px 16px 24px;
}
.toned {
  color: var(--tone);
  font-weight: 600;
}
.list > * + * {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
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
a.row {
  color: inherit;
}
/* A chevron. */
a.row::after {
  content: "";
  flex: none;
  width: 9px;
  height: 9px;
  margin-right: 4px;
  border: solid var(--secondary);
  border-width: 2px 2px 0 0;
  rotate: 45deg;
}
