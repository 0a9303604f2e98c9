body {
  background: var(--surface);
}
main {
  padding: 16px;
}
h1 {
  font-size: 1.125rem;
}
.reviews {
  grid-auto-columns: minmax(min(280px, 88%), 1fr);
  grid-auto-flow: column;
  overflow-x: auto;
}
.card {
  align-content: start;
}
.row a {
  padding: 12px 0;
}
