/* A table's headings stay in view as the page scrolls. React Native has no style for this. */
[role="table"] > [role="row"]:first-child {
  position: sticky;
  top: 0;
}
