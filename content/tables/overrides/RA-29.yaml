# C2 holds two lists: vibration for A and shocks for B, as in the annex to decree 55-806.
tableId: RA-29
hash: d6d9332c9bd7a78e29a0ed4b2aaa3e766042ef6c4760838165d4a662609cd8ba
rows:
  - heading: A2.1
    works: C2.1-4
    rows: [{ heading: A2.2, rows: [3-5] }, 6]
  - heading: A7.1
    works: C2.5-9
    rows: [{ heading: A7.2, rows: [8-10] }]
  - 11
