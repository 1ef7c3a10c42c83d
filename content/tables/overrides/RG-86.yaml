# The last grid row is a condition on every disease.
tableId: RG-86
hash: 6465dba870f172ce3e5c335d2d96253dda722e16606daf85254689fbf3f37b56
rows:
  - { works: C2, rows: [2-3], condition: A4 }
