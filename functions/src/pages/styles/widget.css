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
  grid-template-columns: repeat(auto-fit, minmax(min(240px, 100%), 1fr));
}
.card {
  align-content: start;
}
.row a {
  padding: 12px 0;
}
