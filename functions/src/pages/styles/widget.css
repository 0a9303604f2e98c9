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
  margin: 0 -16px;
  padding: 0 16px;
  overflow-x: auto;
  scroll-padding: 16px;
  scroll-snap-type: x mandatory;
}
.card {
  align-content: start;
  scroll-snap-align: start;
}
.row a {
  padding: 12px 0;
}
