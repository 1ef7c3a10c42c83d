# One work list, common to every disease, is spread over several grid rows.
tableId: RG-66bis
hash: 9aca4e7b77ce466bb4efd4fcfd2958bef2ca06d9a8b776e8b1025b2320495cb1
rows:
  - { works: C2:C8, rows: [2, 4] }
