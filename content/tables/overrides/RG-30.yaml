# The last line above the grid qualifies the delays. C2 introduces the work list.
tableId: RG-30
hash: 856a3da1ce5f93de73a875fe076fc6fcaf2efe7989070bbecd72505cb032df66
title: title.1
notes: [title.2]
rows:
  - works: C2:C3
    rows: [3, { heading: A4, rows: [5-7] }, 8-10]
