# One work list, common to every disease, is spread over several grid rows.
tableId: RG-10bis
hash: 76919584309c5b99edf91f2583562e6eaa31f467dc63be18eecb4072675fd679
rows:
  - { works: C2:C3, rows: [2-3] }
