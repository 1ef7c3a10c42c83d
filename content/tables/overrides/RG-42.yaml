# One designation runs over six grid rows.
tableId: RG-42
hash: 267926e8d4f41a1c6d41f2f59ac2cdbb6be3ba0fb0b5f314b9e861664a326bb8
splitBefore:
  A4: [par une audiométrie tonale]
rows:
  - designation: A2:A7
