.row-list {
  display: flex;
  flex: 1 1 0;
  flex-direction: column;
  min-height: 0;
  overflow: hidden auto;
  contain: strict;
  will-change: scroll-position;
}

/* The browser itself then scrolls from the bottom, with wheel and keys the right way round. */
.row-list.inverted {
  flex-direction: column-reverse;
}

.row-list > div {
  display: block;
}

.row-list-row {
  contain: content;
  display: flex;
  flex-direction: column;
}

.row-list-gap {
  overflow-anchor: none;
}
