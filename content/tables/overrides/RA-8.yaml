# Five diseases are stacked in one cell. The two delays are labelled, and not paired with them.
tableId: RA-8
hash: c82fa5944703a515fbfff3e364924ce3f7b6546949777166b836d0f307bf717f
rows:
  - designation: A2.1
  - designation: A2.2
  - designation: A2.3
  - designation: A2.4
  - designation: A2.5
