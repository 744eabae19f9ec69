/*
 * The navigators leave a hidden tab within reach of the keyboard, and give a covered screen no size.
 * A list with no size loses its place, and draws every row that it has.
 */
main [aria-hidden="true"]:has(button) {
  display: flex !important;
  visibility: hidden;
}
